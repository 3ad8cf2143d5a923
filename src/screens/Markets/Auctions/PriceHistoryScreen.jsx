import { useState } from 'react';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import Figure from '../../../components/Figure';
import HeroCard from '../../../components/HeroCard';
import Screen from '../../../components/Screen';
import SegmentedControl from '../../../components/SegmentedControl';
import { colors } from '../../../constants/theme';
import {
  formatBucketLabel,
  formatSalePeriod,
  formatThinWarning,
} from '../../../domain/auctions/auctionLabels';
import { listBucketPrices } from '../../../domain/auctions/priceHistory';
import { findBucket, isThinBucket } from '../../../domain/auctions/weightBuckets';
import { useAuctions } from '../../../hooks/useAuctions';
import { useToday } from '../../../hooks/useClock';
import { useEarlierSales } from '../../../hooks/useSaleArchive';
import { useSaleHistory } from '../../../hooks/useSaleHistory';
import { formatNumber, formatUsd } from '../../../utils/formatNumbers';
import PriceHistoryChart from './PriceHistoryChart';
import RecentPrices from './RecentPrices';
import ValueOfGainCard from './ValueOfGainCard';
import WarningText from './WarningText';

const GROUP_OPTIONS = [
  { value: 'barns', label: 'Barns' },
  { value: 'summaries', label: 'Weekly summaries' },
];

const getGroup = (auction) => (auction.isSummary ? 'summaries' : 'barns');

function SalePriceCard({ auction, sale, bucket }) {
  const today = useToday();
  return (
    <HeroCard overline={formatBucketLabel(bucket)}>
      <Figure
        variant="figureLarge"
        value={formatUsd(bucket.weightedAvg)}
        unit={`/cwt on ${formatNumber(bucket.head)} head`}
        color={colors.inverseText}
      />
      <AppText color={colors.inverseText}>
        {auction.name} · {formatSalePeriod({ ...auction, saleDate: sale.saleDate }, today)}
      </AppText>
      {isThinBucket(bucket) ? (
        <WarningText color={colors.accent}>{formatThinWarning(bucket)}</WarningText>
      ) : null}
    </HeroCard>
  );
}

function EarlierSalesButton({ auctions }) {
  const { loadEarlierSales, isPending, errorMessage } = useEarlierSales(auctions);
  return (
    <>
      <ErrorNotice message={errorMessage} />
      <Button
        label="Load earlier sales"
        icon="cloud-download-outline"
        variant="outline"
        isBusy={isPending}
        onPress={loadEarlierSales}
      />
      <AppText variant="caption" align="center">
        Four for each auction, about 0.3 MB a sale
      </AppText>
    </>
  );
}

/** One bucket across the stored sales. Summaries repeat their barns' cattle, so the two are never shown together. */
export default function PriceHistoryScreen({ route }) {
  const { auctionId, saleId, bucketKey } = route.params;
  const auctions = useSaleHistory(useAuctions());
  const auction = auctions.find(({ id }) => id === auctionId) ?? auctions[0];
  const sale = auction.sales.find(({ id }) => id === saleId);
  const bucket = sale && findBucket(sale, bucketKey);
  const [group, setGroup] = useState(getGroup(auction));
  const shownAuctions = auctions
    .filter((item) => getGroup(item) === group)
    .map((item) => ({ ...item, prices: listBucketPrices(item.sales, bucketKey) }));

  return (
    <Screen sources={shownAuctions.map(({ source }) => source)}>
      {bucket ? <SalePriceCard auction={auction} sale={sale} bucket={bucket} /> : null}
      {auctions.some(({ isSummary }) => isSummary) ? (
        <SegmentedControl label="Auctions shown" options={GROUP_OPTIONS} value={group} onChange={setGroup} />
      ) : null}
      <PriceHistoryChart auctions={shownAuctions} bucketKey={bucketKey} />
      <EarlierSalesButton auctions={shownAuctions} />
      {bucket ? <ValueOfGainCard sale={sale} bucketKey={bucketKey} /> : null}
      <RecentPrices auctions={shownAuctions} />
    </Screen>
  );
}
