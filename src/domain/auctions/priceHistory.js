import { BUCKET_WIDTH_LB, MAX_COMPARISON_DAYS } from '../../constants/auctions';
import { roundTo } from '../../utils/numbers';
import { buildDatedPoints } from '../chartPoints';
import { calculatePricePerHead, findBucket, isThinBucket } from './weightBuckets';

/** Returns `{ saleId, saleDate, bucket }` for each of `sales` that has the bucket, in the same order. */
export function listBucketPrices(sales, bucketKey) {
  return sales
    .map((sale) => ({ saleId: sale.id, saleDate: sale.saleDate, bucket: findBucket(sale, bucketKey) }))
    .filter(({ bucket }) => bucket);
}

/**
 * Converts one auction's `prices`, newest first, to chart points in time order, one for each date. The line
 * breaks across a long gap, because no price was reported there.
 */
export function buildPricePoints(prices) {
  const records = prices
    .filter(({ saleDate }, index) => saleDate !== prices[index - 1]?.saleDate)
    .reverse()
    .map(({ saleDate, bucket }) => ({ date: saleDate, value: bucket.weightedAvg }));
  return buildDatedPoints(records, MAX_COMPARISON_DAYS);
}

function priceAtMidpoint(bucket) {
  const weightLb = bucket.bucketLowLb + BUCKET_WIDTH_LB / 2;
  return {
    weightLb,
    pricePerCwt: bucket.weightedAvg,
    perHeadUsd: calculatePricePerHead(bucket.weightedAvg, weightLb),
  };
}

/**
 * Returns what the next 50 lb added to one head in `sale`, from the middle of the bucket to the middle of the
 * next: `{ lighter, heavier, perHeadUsd, perLbUsd, isThin }`. Returns null when either bucket is missing.
 */
export function calculateValueOfGain(sale, bucketKey) {
  const nextKey = { ...bucketKey, bucketLowLb: bucketKey.bucketLowLb + BUCKET_WIDTH_LB };
  const buckets = [findBucket(sale, bucketKey), findBucket(sale, nextKey)];
  if (buckets.includes(null)) return null;
  const [lighter, heavier] = buckets.map(priceAtMidpoint);
  const perHeadUsd = roundTo(heavier.perHeadUsd - lighter.perHeadUsd, 2);
  return {
    lighter,
    heavier,
    perHeadUsd,
    perLbUsd: perHeadUsd / BUCKET_WIDTH_LB,
    isThin: buckets.some(isThinBucket),
  };
}
