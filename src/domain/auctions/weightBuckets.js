import { groups, max, min, sum } from 'd3-array';
import { BUCKET_WIDTH_LB, THIN_BUCKET_HEAD } from '../../constants/auctions';
import { roundTo } from '../../utils/numbers';

// A "bucket key" is the `{ category, class, bucketLowLb }` that identifies a bucket within a sale.

const BUCKET_END_LB = 15;

function getBucketLowLb(weightLb) {
  return Math.floor(weightLb / BUCKET_WIDTH_LB) * BUCKET_WIDTH_LB;
}

export function getFeederBucketKey(cattleClass, weightLb) {
  return { category: 'feeder', class: cattleClass, bucketLowLb: getBucketLowLb(weightLb) };
}

/** Returns 'light' or 'heavy' when `weightLb` is at that end of its bucket, and null in the middle. */
export function getBucketEnd(weightLb) {
  const offsetLb = weightLb - getBucketLowLb(weightLb);
  if (offsetLb < BUCKET_END_LB) return 'light';
  return offsetLb >= BUCKET_WIDTH_LB - BUCKET_END_LB ? 'heavy' : null;
}

function getLotBucketKey(lot) {
  return { category: lot.category, class: lot.class, bucketLowLb: getBucketLowLb(lot.avgWeightLb) };
}

export function isSameBucket(first, second) {
  return (
    first.bucketLowLb === second.bucketLowLb &&
    first.class === second.class &&
    first.category === second.category
  );
}

/** Groups `lots` by average weight, lightest first. A lot without a head count is excluded. */
export function buildWeightBuckets(lots) {
  const countedLots = lots.filter((lot) => lot.head > 0);
  return groups(countedLots, (lot) => Object.values(getLotBucketKey(lot)).join())
    .map(([, bucketLots]) => {
      const head = sum(bucketLots, (lot) => lot.head);
      return {
        ...getLotBucketKey(bucketLots[0]),
        head,
        priceLow: min(bucketLots, (lot) => lot.priceLow),
        priceHigh: max(bucketLots, (lot) => lot.priceHigh),
        weightedAvg: roundTo(sum(bucketLots, (lot) => lot.head * lot.avgPrice) / head, 2),
      };
    })
    .sort((first, second) => first.bucketLowLb - second.bucketLowLb);
}

export function findBucket(sale, bucketKey) {
  return sale.buckets.find((bucket) => isSameBucket(bucket, bucketKey)) ?? null;
}

/** Returns the lots behind a bucket, highest price first. */
export function listBucketLots(lots, bucketKey) {
  return lots
    .filter((lot) => isSameBucket(getLotBucketKey(lot), bucketKey))
    .sort((first, second) => second.avgPrice - first.avgPrice);
}

export function isThinBucket(bucket) {
  return bucket.head < THIN_BUCKET_HEAD;
}

export function calculatePricePerHead(pricePerCwt, weightLb) {
  return roundTo((pricePerCwt * weightLb) / 100, 2);
}
