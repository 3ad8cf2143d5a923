import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import DataTable from '../../../components/DataTable';
import { THIN_BUCKET_HEAD } from '../../../constants/auctions';
import { formatBucketWeights, formatPriceRange } from '../../../domain/auctions/auctionLabels';
import {
  getFeederBucketKey,
  isSameBucket,
  isThinBucket,
  listBucketLots,
} from '../../../domain/auctions/weightBuckets';
import { useSetting } from '../../../hooks/useSettings';
import { formatUsd } from '../../../utils/formatNumbers';
import BucketLots from './BucketLots';
import HeadCell from './HeadCell';

const COLUMNS = [
  { title: 'Weight, lb', flex: 1.5, isStrong: true },
  { title: 'Head', flex: 0.68 },
  { title: 'Range', flex: 1.1 },
  { title: 'Avg', flex: 1.17, isStrong: true },
];

/** `lots` is undefined while the sale's detail is read. The bucket of the rancher's calves is highlighted. */
export default function BucketTable({ auction, sale, buckets, lots }) {
  const navigation = useNavigation();
  const myCalves = useSetting('myCalves');
  const [expandedLowLb, setExpandedLowLb] = useState(null);
  const myBucketKey = myCalves && getFeederBucketKey(myCalves.sex, myCalves.weightLb);

  function buildRow(bucket) {
    const { bucketLowLb } = bucket;
    const isExpanded = bucketLowLb === expandedLowLb;
    const bucketKey = { category: bucket.category, class: bucket.class, bucketLowLb };
    const openHistory = () =>
      navigation.navigate('PriceHistory', { auctionId: auction.id, saleId: sale.id, bucketKey });
    return {
      key: bucketLowLb,
      cells: [
        formatBucketWeights(bucket),
        <HeadCell key="head" bucket={bucket} />,
        <AppText key="range" variant="caption" isTabular>
          {formatPriceRange(bucket, 0)}
        </AppText>,
        formatUsd(bucket.weightedAvg),
      ],
      isHighlighted: Boolean(myBucketKey) && isSameBucket(bucket, myBucketKey),
      isExpanded,
      onPress: () => setExpandedLowLb(isExpanded ? null : bucketLowLb),
      detail: isExpanded && (
        <BucketLots lots={listBucketLots(lots ?? [], bucket)} onOpenHistory={openHistory} />
      ),
    };
  }

  const rows = buckets.map(buildRow);
  return (
    <Card>
      <DataTable columns={COLUMNS} rows={rows} />
      <AppText variant="caption">
        Tap a weight for its lots and price history.
        {buckets.some(isThinBucket) ? ` Thin is under ${THIN_BUCKET_HEAD} head.` : ''}
        {rows.some((row) => row.isHighlighted) ? ' Your calves’ weight is shaded.' : ''}
      </AppText>
    </Card>
  );
}
