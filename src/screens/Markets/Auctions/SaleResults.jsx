import { Fragment } from 'react';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import EmptyState from '../../../components/EmptyState';
import Notice from '../../../components/Notice';
import { CATTLE_CLASS_NAMES } from '../../../constants/auctions';
import { formatClassName } from '../../../domain/auctions/auctionLabels';
import { useSaleDetail } from '../../../hooks/useSaleHistory';
import BucketTable from './BucketTable';
import NoSaleState from './NoSaleState';
import OpenReportButton from './OpenReportButton';
import PriceByWeightCard from './PriceByWeightCard';

const CATEGORIES = ['feeder', 'slaughter'];

function CommentsCard({ comments }) {
  return (
    <Card>
      <CardHeader title="Market reporter’s comments" />
      {comments.map((paragraph, index) => (
        <AppText key={index} selectable>
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}

function NoLotsState({ sale, cattleClass }) {
  if (sale.totalHead === 0) return <NoSaleState message="This report lists no cattle. Try another date." />;
  return (
    <EmptyState
      icon="pricetag-outline"
      title={`No ${CATTLE_CLASS_NAMES[cattleClass].toLowerCase()} in this sale`}
      message="This report has none priced by the hundredweight. Try another class or date."
    />
  );
}

/** One class of one sale. Feeder and slaughter cattle are different markets, so each has its own chart and table. */
export default function SaleResults({ auction, sale, cattleClass, archivedSales }) {
  const detail = useSaleDetail(sale.id);
  const bucketGroups = CATEGORIES.map((category) =>
    sale.buckets.filter((bucket) => bucket.class === cattleClass && bucket.category === category),
  ).filter((buckets) => buckets.length > 0);

  return (
    <>
      {sale.isPreliminary ? (
        <Notice tone="warning" message="Preliminary report. USDA may still change it." />
      ) : null}
      {bucketGroups.length === 0 ? <NoLotsState sale={sale} cattleClass={cattleClass} /> : null}
      {bucketGroups.map((buckets) => (
        <Fragment key={formatClassName(buckets[0])}>
          <PriceByWeightCard buckets={buckets} />
          <BucketTable auction={auction} sale={sale} buckets={buckets} lots={detail?.lots} />
        </Fragment>
      ))}
      <OpenReportButton auction={auction} sale={sale} archivedSales={archivedSales} />
      {detail?.comments.length > 0 ? <CommentsCard comments={detail.comments} /> : null}
    </>
  );
}
