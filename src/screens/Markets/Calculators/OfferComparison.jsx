import AppText from '../../../components/AppText';
import DataTable from '../../../components/DataTable';
import Divider from '../../../components/Divider';
import Notice from '../../../components/Notice';
import { formatBucketWeights } from '../../../domain/auctions/auctionLabels';
import { getBucketEnd } from '../../../domain/auctions/weightBuckets';
import { formatNumber, formatUsd } from '../../../utils/formatNumbers';
import { formatDifference } from './barnDifference';
import { formatPayWeight } from './OfferBreakdown';

const COLUMNS = [
  { title: 'Sold to', isMuted: true, flex: 0.7 },
  { title: 'Per head' },
  { title: 'The load', isStrong: true, flex: 1.15 },
];

const EFFECTS_BY_BUCKET_END = {
  light: 'brings more a pound, so the barn figure runs low',
  heavy: 'brings less a pound, so the barn figure runs high',
};

/** The `offer` beside the barn's `bucket`, from the `comparison` of `compareOfferWithBarn`. */
export default function OfferComparison({ offer, headCount, bucket, comparison }) {
  const bucketEnd = getBucketEnd(offer.payWeightLb);
  const { offerTotalUsd, barnPerHeadUsd, barnTotalUsd, differenceUsd } = comparison;
  const isUnderBarn = Math.round(differenceUsd) < 0;
  return (
    <>
      <Divider />
      <DataTable
        columns={COLUMNS}
        rows={[
          { key: 'offer', cells: ['Buyer', formatUsd(offer.grossPerHeadUsd), formatUsd(offerTotalUsd, 0)] },
          { key: 'barn', cells: ['Barn', formatUsd(barnPerHeadUsd), formatUsd(barnTotalUsd, 0)] },
        ]}
      />
      <Notice
        tone={isUnderBarn ? 'warning' : 'action'}
        icon={isUnderBarn ? 'arrow-down-circle' : 'checkmark-circle'}
        message={`${formatDifference(differenceUsd)} the barn for the load`}
      />
      <AppText variant="caption">
        Both are {formatNumber(headCount)} head at the {formatPayWeight(offer.payWeightLb)} pay weight, before
        the buyer’s deductions and the barn’s commission and trucking.
        {bucketEnd
          ? ` This is the ${bucketEnd} end of ${formatBucketWeights(bucket)} lb, which ${EFFECTS_BY_BUCKET_END[bucketEnd]}.`
          : null}
      </AppText>
    </>
  );
}
