import { formatNumber, formatPercent } from '../../utils/formatNumbers';

const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };
const BOUND_SIGNS = { below: '<', above: '>' };

export function formatInches(inches, fractionDigits = 1) {
  return `${formatNumber(inches, fractionDigits)} in`;
}

/** "1,240 cfs", with a decimal on a small creek so that a trickle does not read as dry. */
export function formatFlow(flowCfs) {
  if (flowCfs > 0 && flowCfs < 0.1) return '<0.1 cfs';
  return `${formatNumber(flowCfs, flowCfs > 0 && flowCfs < 10 ? 1 : 0)} cfs`;
}

/** "34th", or "<5th" with the `bound` 'below'. */
export function formatPercentile(percentile, bound) {
  const rounded = Math.round(percentile);
  const isTeen = rounded > 10 && rounded < 20;
  const suffix = (!isTeen && ORDINAL_SUFFIXES[rounded % 10]) || 'th';
  return `${BOUND_SIGNS[bound] ?? ''}${rounded}${suffix}`;
}

/** A sliver of the county reads "<1%", never "0%". */
export function formatAreaShare(areaPct) {
  return areaPct > 0 && areaPct < 1 ? '<1%' : formatPercent(areaPct);
}
