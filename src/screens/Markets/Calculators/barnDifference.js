import { formatUsd } from '../../../utils/formatNumbers';
import { roundTo } from '../../../utils/numbers';

/** "$6,644 under the barn", "$2.10/cwt over the barn" or "Even with the barn" */
export function formatBarnDifference(differenceUsd, { fractionDigits = 0, unit = '' } = {}) {
  if (roundTo(differenceUsd, fractionDigits) === 0) return 'Even with the barn';
  const amount = formatUsd(Math.abs(differenceUsd), fractionDigits);
  return `${amount}${unit} ${differenceUsd > 0 ? 'over' : 'under'} the barn`;
}

export const NO_BARN_PRICE_TEXT = 'No barn price for this weight';
