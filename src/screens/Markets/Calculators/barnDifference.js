import { formatDate } from '../../../utils/formatDates';
import { formatUsd } from '../../../utils/formatNumbers';
import { roundTo } from '../../../utils/numbers';

export const NO_BARN_PRICE_TEXT = 'No barn price for this weight';

/** "$6,644 under", "$2.10/cwt over" or "Even with" */
export function formatDifference(differenceUsd, { fractionDigits = 0, unit = '' } = {}) {
  if (roundTo(differenceUsd, fractionDigits) === 0) return 'Even with';
  const amount = formatUsd(Math.abs(differenceUsd), fractionDigits);
  return `${amount}${unit} ${differenceUsd > 0 ? 'over' : 'under'}`;
}

/** "the Oct 21 sale", "a thin Oct 21 sale" or "the Oct 17 week", for a price from `findLatestPrice`. */
export function formatSaleReference({ saleDate, isSummary, isThin }, today) {
  return `${isThin ? 'a thin' : 'the'} ${formatDate(saleDate, today)} ${isSummary ? 'week' : 'sale'}`;
}
