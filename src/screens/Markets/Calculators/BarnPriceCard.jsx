import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import Figure from '../../../components/Figure';
import { formatBucketLabel, formatSalePeriod } from '../../../domain/auctions/auctionLabels';
import { getFeederBucketKey } from '../../../domain/auctions/weightBuckets';
import { useToday } from '../../../hooks/useClock';
import { formatNumber, formatUsd } from '../../../utils/formatNumbers';
import PriceWarnings from '../Auctions/PriceWarnings';

const TITLE = 'At the latest sale';

/** What `calves`, `{ cattleClass, weightLb }`, brought by `price` from `findLatestPrice`, which can be null. */
export default function BarnPriceCard({ calves, price, children }) {
  const today = useToday();
  const bucketLabel = formatBucketLabel(getFeederBucketKey(calves.cattleClass, calves.weightLb));
  if (!price) {
    return (
      <Card>
        <CardHeader title={TITLE} />
        <AppText>This phone has no recent sale of {bucketLabel} to compare with.</AppText>
      </Card>
    );
  }
  return (
    <Card>
      <CardHeader title={TITLE} caption={formatSalePeriod(price, today)} />
      <Figure value={formatUsd(price.bucket.weightedAvg)} unit={`/cwt · ${bucketLabel}`} />
      <AppText variant="caption">
        Average of {formatNumber(price.bucket.head)} head · {price.auctionName}
      </AppText>
      <PriceWarnings price={price} />
      {children}
    </Card>
  );
}
