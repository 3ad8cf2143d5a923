import { descending, max, sort } from 'd3-array';
import { SALE_WEEK_DAYS } from '../../constants/auctions';
import { countDaysBetween } from '../../utils/dates';
import { findBucket, getFeederBucketKey, isThinBucket } from './weightBuckets';

/**
 * Returns the feeder price of `cattleClass` at `weightLb` from the newest single-barn sale that has it, or
 * null. Only the week up to the newest stored sale counts, and a weekly summary only when no barn has it.
 */
export function findLatestPrice(auctions, { cattleClass, weightLb }) {
  const bucketKey = getFeederBucketKey(cattleClass, weightLb);
  const newestDate = max(auctions, (auction) => auction.sales[0]?.saleDate);
  const prices = auctions.flatMap(({ id, name, isSummary, sales }) =>
    sales
      .map((sale) => ({
        auctionId: id,
        auctionName: name,
        saleId: sale.id,
        saleDate: sale.saleDate,
        isSummary,
        bucket: findBucket(sale, bucketKey),
      }))
      .filter(({ bucket, saleDate }) => bucket && countDaysBetween(saleDate, newestDate) <= SALE_WEEK_DAYS),
  );
  const [price] = sort(
    prices,
    (first, second) =>
      first.isSummary - second.isSummary ||
      descending(first.saleDate, second.saleDate) ||
      second.bucket.head - first.bucket.head,
  );
  return price ? { ...price, isThin: isThinBucket(price.bucket) } : null;
}
