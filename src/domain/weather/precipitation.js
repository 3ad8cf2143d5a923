import { formatNumber } from '../../utils/formatNumbers';

const MIN_MEASURABLE_PRECIP_IN = 0.005;
const MIN_MEASURABLE_SNOW_IN = 0.05;

/** "0.38", "0", "Trace", or a dash for a null `precipIn`. An incomplete amount is a lower bound: "0.38+". */
export function formatAmount(precipIn, isComplete) {
  if (precipIn === null) return '–';
  const suffix = isComplete ? '' : '+';
  if (precipIn === 0) return `0${suffix}`;
  return (precipIn < MIN_MEASURABLE_PRECIP_IN ? 'Trace' : formatNumber(precipIn, 2)) + suffix;
}

/** As `formatAmount`, with the unit after a number: "0.61 in". */
export function formatAmountWithUnit(precipIn, isComplete) {
  const amount = formatAmount(precipIn, isComplete);
  return /^\d/.test(amount) ? `${amount} in` : amount;
}

export function hasSnow({ snowIn }) {
  return snowIn !== null && snowIn >= MIN_MEASURABLE_SNOW_IN;
}

/** "4.2 in" */
export function formatSnowInches(snowIn) {
  return `${formatNumber(snowIn, 1)} in`;
}
