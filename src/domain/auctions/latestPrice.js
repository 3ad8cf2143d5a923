import { descending, max, sort } from 'd3-array';
import { SALE_WEEK_DAYS } from '../../constants/auctions';
import { countDaysBetween } from '../../utils/dates';
import { findBucket, getFeederBucketKey, isThinBucket } from './weightBuckets';

/**
 * Returns the feeder price of `cattleClass` at `weightLb` in the week up to the newest stored sale, or null.
 * The order of preference is a barn over a summary, a bucket that is not thin, a default barn, and the date.
 */
export function findLatestPrice(auctions, { cattleClass, weightLb }) {
  const bucketKey = getFeederBucketKey(cattleClass, weightLb);
  const newestDate = max(auctions, (auction) => auction.sales[0]?.saleDate);
  const prices = auctions.flatMap(({ id, name, isSummary, isDefault = false, sales }) =>
    sales
      .map((sale) => ({
        auctionId: id,
        auctionName: name,
        saleId: sale.id,
        saleDate: sale.saleDate,
        isSummary,
        isDefault,
        bucket: findBucket(sale, bucketKey),
      }))
      .filter(({ bucket, saleDate }) => bucket && countDaysBetween(saleDate, newestDate) <= SALE_WEEK_DAYS),
  );
  const [price] = sort(
    prices,
    (first, second) =>
      first.isSummary - second.isSummary ||
      isThinBucket(first.bucket) - isThinBucket(second.bucket) ||
      second.isDefault - first.isDefault ||
      descending(first.saleDate, second.saleDate) ||
      second.bucket.head - first.bucket.head,
  );
  return price ? { ...price, isThin: isThinBucket(price.bucket) } : null;
}
