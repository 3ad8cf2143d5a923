import { sum } from 'd3-array';
import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import { formatClassName } from '../../../domain/auctions/auctionLabels';
import { formatNumber } from '../../../utils/formatNumbers';
import PriceByWeightChart from './PriceByWeightChart';

export default function PriceByWeightCard({ buckets }) {
  const [firstBucket] = buckets;
  const title =
    firstBucket.class === 'bull' ? `Price by weight, ${formatClassName(firstBucket)}` : 'Price by weight';
  return (
    <Card>
      <CardHeader
        title={title}
        caption={`$/cwt · ${formatNumber(sum(buckets, (bucket) => bucket.head))} head`}
      />
      <PriceByWeightChart buckets={buckets} />
    </Card>
  );
}
