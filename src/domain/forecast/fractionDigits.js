import { roundTo } from '../../utils/numbers';

const MAX_FRACTION_DIGITS = 4;

/** Returns the fewest fraction digits that show every one of `values` as the publisher wrote it. */
export function countFractionDigits(values) {
  const isExactAt = (digitCount) => values.every((value) => roundTo(value, digitCount) === value);
  return [0, 1, 2, 3].find(isExactAt) ?? MAX_FRACTION_DIGITS;
}
