import { BUCKET_WIDTH_LB, CATTLE_CLASS_NAMES } from '../../constants/auctions';
import { formatDate, formatWeekdayDate } from '../../utils/formatDates';

/** "550–599" */
export function formatBucketWeights({ bucketLowLb }) {
  return `${bucketLowLb}–${bucketLowLb + BUCKET_WIDTH_LB - 1}`;
}

/** "steers". Bulls sell in both categories, so theirs is named: "feeder bulls". */
export function formatClassName({ category, class: cattleClass }) {
  const name = CATTLE_CLASS_NAMES[cattleClass].toLowerCase();
  return cattleClass === 'bull' ? `${category} ${name}` : name;
}

/** "550–599 lb steers" */
export function formatBucketLabel(bucket) {
  return `${formatBucketWeights(bucket)} lb ${formatClassName(bucket)}`;
}

/** "Wed, Oct 21" for a sale, and "Week ending Oct 17" for a weekly summary. */
export function formatSalePeriod({ saleDate, isSummary }, today) {
  return isSummary ? `Week ending ${formatDate(saleDate, today)}` : formatWeekdayDate(saleDate, today);
}
