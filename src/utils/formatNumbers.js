import { format } from 'd3-format';
import { roundTo } from './numbers';

/** "1,517" or "−2.10" */
export function formatNumber(value, fractionDigits = 0) {
  return format(`,.${fractionDigits}f`)(roundTo(value, fractionDigits));
}

/** "$428.10" or "−$1,250" */
export function formatUsd(value, fractionDigits = 2) {
  return format(`$,.${fractionDigits}f`)(roundTo(value, fractionDigits));
}

/** Formats a 0-100 `value` as "53.4%". */
export function formatPercent(value, fractionDigits = 0) {
  return `${formatNumber(value, fractionDigits)}%`;
}

/** "1 animal" or "1,200 animals" */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
