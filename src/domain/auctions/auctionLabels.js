import { BUCKET_WIDTH_LB, CATTLE_CLASS_NAMES } from '../../constants/auctions';
import { formatDate, formatWeekdayDate } from '../../utils/formatDates';
import { formatNumber, formatUsd } from '../../utils/formatNumbers';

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

/** "Wed, Oct 21 · 3,412 head", with " · preliminary" until the report is final. */
export function formatSaleSummary({ isSummary }, { saleDate, totalHead, isPreliminary }, today) {
  const status = isPreliminary ? ' · preliminary' : '';
  return `${formatSalePeriod({ saleDate, isSummary }, today)} · ${formatNumber(totalHead)} head${status}`;
}

/** "$428.10/cwt on 517 head" */
export function formatPriceBasis({ weightedAvg, head }) {
  return `${formatUsd(weightedAvg)}/cwt on ${formatNumber(head)} head`;
}

/** "405–441", or one number when both ends read the same. */
export function formatPriceRange({ priceLow, priceHigh }, fractionDigits) {
  const [low, high] = [priceLow, priceHigh].map((price) => formatNumber(price, fractionDigits));
  return low === high ? low : `${low}–${high}`;
}

export function formatThinWarning({ head }) {
  return `Thin market: only ${head} head`;
}
