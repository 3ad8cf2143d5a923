import AppText from '../../../components/AppText';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import { formatSalePeriod } from '../../../domain/auctions/auctionLabels';
import { sortSales } from '../../../domain/auctions/sales';
import { isThinBucket } from '../../../domain/auctions/weightBuckets';
import { useToday } from '../../../hooks/useClock';
import { formatNumber, formatUsd } from '../../../utils/formatNumbers';

const MAX_ROW_COUNT = 10;

/** The newest `prices` of `auctions` in one list. */
export default function RecentPrices({ auctions }) {
  const today = useToday();
  const prices = auctions.flatMap(({ name, isSummary, prices: auctionPrices }) =>
    auctionPrices.map((price) => ({ ...price, name, isSummary })),
  );
  if (prices.length === 0) return null;
  return (
    <ListCard title="Latest reports" caption="$/cwt">
      {sortSales(prices)
        .slice(0, MAX_ROW_COUNT)
        .map(({ bucket, ...price }) => (
          <ListRow
            key={price.saleId}
            title={formatSalePeriod(price, today)}
            accessory={
              <AppText variant="title" isTabular>
                {formatUsd(bucket.weightedAvg)}
              </AppText>
            }
            subtitle={`${price.name} · ${formatNumber(bucket.head)} head${isThinBucket(bucket) ? ', thin' : ''}`}
          />
        ))}
    </ListCard>
  );
}
