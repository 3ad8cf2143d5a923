import { greatest } from 'd3-array';
import { MAX_COMPARISON_DAYS, SALE_WEEK_DAYS } from '../../constants/auctions';
import { countDaysBetween } from '../../utils/dates';
import { roundTo } from '../../utils/numbers';
import { findBucket, getFeederBucketKey, isSameBucket, isThinBucket } from './weightBuckets';

const DEFAULT_BUCKET_KEY = getFeederBucketKey('steer', 550);
const MAX_CALF_WEIGHT_LB = 700;

const isFeeder = (bucket) => bucket.category === 'feeder';
const isSteerCalf = (bucket) => bucket.class === 'steer' && bucket.bucketLowLb < MAX_CALF_WEIGHT_LB;
const HEADLINE_PREFERENCES = [
  (bucket) => isSameBucket(bucket, DEFAULT_BUCKET_KEY) && !isThinBucket(bucket),
  (bucket) => isSteerCalf(bucket) && !isThinBucket(bucket),
  (bucket) => isFeeder(bucket) && !isThinBucket(bucket),
  isFeeder,
  () => true,
];

function selectDefaultBucketKey({ buckets }) {
  const isPreferred = HEADLINE_PREFERENCES.find((predicate) => buckets.some(predicate));
  return isPreferred ? greatest(buckets.filter(isPreferred), (bucket) => bucket.head) : DEFAULT_BUCKET_KEY;
}

function findPreviousPrice(sales, saleDate, bucketKey) {
  const sale = sales.find(
    (earlierSale) => earlierSale.saleDate < saleDate && findBucket(earlierSale, bucketKey),
  );
  if (!sale || countDaysBetween(sale.saleDate, saleDate) > MAX_COMPARISON_DAYS) return null;
  const bucket = findBucket(sale, bucketKey);
  return { saleDate: sale.saleDate, bucket, isThin: isThinBucket(bucket) };
}

/**
 * Returns `{ sale, bucketKey, bucket, isThin, previous, change }`, or null without sales. `bucketKey` is that of
 * `myCalves`, else the best-tested calf bucket. `sale` is the newest of the sale week with that bucket, else the
 * latest, with a null `bucket`. `change` is against `previous`, the same bucket at the sale before with it.
 */
export function getHeadline({ sales }, myCalves) {
  const [latestSale] = sales;
  if (!latestSale) return null;
  const bucketKey = myCalves
    ? getFeederBucketKey(myCalves.sex, myCalves.weightLb)
    : selectDefaultBucketKey(latestSale);
  const weekSales = sales.filter(
    ({ saleDate }) => countDaysBetween(saleDate, latestSale.saleDate) <= SALE_WEEK_DAYS,
  );
  const sale = weekSales.find((weekSale) => findBucket(weekSale, bucketKey)) ?? latestSale;
  const bucket = findBucket(sale, bucketKey);
  const previous = bucket && findPreviousPrice(sales, sale.saleDate, bucketKey);
  return {
    sale,
    bucketKey,
    bucket,
    isThin: bucket !== null && isThinBucket(bucket),
    previous,
    change: previous && roundTo(bucket.weightedAvg - previous.bucket.weightedAvg, 2),
  };
}

/** Returns the class that `sale` opens on: that of `myCalves` when the sale has it, else that of its headline. */
export function getInitialClass(sale, myCalves) {
  const hasMyClass = sale.buckets.some((bucket) => bucket.class === myCalves?.sex);
  return hasMyClass ? myCalves.sex : selectDefaultBucketKey(sale).class;
}
