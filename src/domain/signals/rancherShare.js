import { mean } from 'd3-array';
import { addMonthsToMonth } from '../../utils/dates';
import { roundTo } from '../../utils/numbers';

const AVERAGE_MONTH_COUNT = 60;
const CHART_MONTH_COUNT = 60;
export const REQUIRED_MONTH_COUNT = CHART_MONTH_COUNT + AVERAGE_MONTH_COUNT;

/** Classifies the share as displayed, to one decimal, so that 39.96 does not read "40.0 WARNING". */
export function getShareLevel(sharePct) {
  const roundedPct = roundTo(sharePct, 1);
  if (roundedPct < 38) return 'CRITICAL';
  if (roundedPct < 40) return 'WARNING';
  return roundedPct <= 41 ? 'BORDERLINE' : 'NORMAL';
}

/** Like the level, the flag follows the displayed value. */
export function isIndexFlagged(index) {
  return index !== null && roundTo(index, 1) < 100;
}

/** True when `values`, unique and in ascending month order, end with `monthCount` consecutive months. */
export function hasConsecutiveMonths(values, monthCount) {
  if (values.length < monthCount) return false;
  return values.at(-monthCount).month === addMonthsToMonth(values.at(-1).month, 1 - monthCount);
}

const calculateSharePct = ({ farmCents, retailCents }) => (farmCents / retailCents) * 100;

/** `values` end with the month to describe. */
function buildShareMonth(values) {
  const sharePct = calculateSharePct(values.at(-1));
  const avg5yPct = hasConsecutiveMonths(values, AVERAGE_MONTH_COUNT + 1)
    ? mean(values.slice(-AVERAGE_MONTH_COUNT - 1, -1), calculateSharePct)
    : null;
  return {
    ...values.at(-1),
    sharePct,
    avg5yPct,
    index: avg5yPct === null ? null : (sharePct / avg5yPct) * 100,
    level: getShareLevel(sharePct),
  };
}

/**
 * Converts `values` of `{ month, retailCents, farmCents }`, in ascending order, to the last 60 ShareMonth
 * records. `avg5yPct` and `index` are null unless all of the 60 prior months are present.
 */
export function buildShareMonths(values) {
  const monthCount = Math.min(values.length, CHART_MONTH_COUNT);
  return Array.from({ length: monthCount }, (_, offset) =>
    buildShareMonth(values.slice(0, values.length - monthCount + offset + 1)),
  );
}
