import { COMMODITIES } from '../../../domain/signals/commodities';
import { formatDate } from '../../../utils/formatDates';
import { formatNumber, formatUsd } from '../../../utils/formatNumbers';
import { roundTo } from '../../../utils/numbers';

const NO_BREAK_SPACE = '\u00a0';
export const MISSING_VALUE = '—';

/** "6.8 points above 5-year average" */
export function formatAverageDistance({ sharePct, avg5yPct }) {
  if (avg5yPct === null) return 'No 5-year average yet';
  const distance = roundTo(sharePct - avg5yPct, 1);
  if (distance === 0) return 'At the 5-year average';
  return `${formatNumber(Math.abs(distance), 1)} points ${distance > 0 ? 'above' : 'below'} 5-year average`;
}

export function formatOptionalPrice(price) {
  return price === null ? MISSING_VALUE : formatNumber(price, 2);
}

/** "$236.45", or "$4.6875" for corn. */
export function formatQuotePrice({ commodity, last }) {
  return formatUsd(last, COMMODITIES[commodity].fractionDigits);
}

/** "vs Oct 20", kept on one line, or null for a price with no earlier value. */
export function formatChangeSince({ changeSince }, today) {
  return changeSince && `vs ${formatDate(changeSince, today)}`.replaceAll(' ', NO_BREAK_SPACE);
}

/** Axis ticks are round numbers, so they need cents only between whole dollars. */
export function formatUsdTick(value) {
  return formatUsd(value, Number.isInteger(value) && value >= 100 ? 0 : 2);
}
