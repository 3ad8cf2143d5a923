import { least, range } from 'd3-array';
import { addDaysToDate, addMonthsToMonth, toMonthString } from '../../utils/dates';

const PAST_PLACEMENT_MONTH_COUNT = 6;
const FUTURE_PLACEMENT_MONTH_COUNT = 12;

/** The months that the user can choose as the placement month, in ascending order. */
export function listPlacementMonths(today) {
  return range(-PAST_PLACEMENT_MONTH_COUNT, FUTURE_PLACEMENT_MONTH_COUNT + 1).map((offset) =>
    addMonthsToMonth(toMonthString(today), offset),
  );
}

/**
 * Returns `{ placementMonth, finishMonth }`. Days on feed count from the 15th. A `placementMonth` that is null,
 * or left over from an earlier season, becomes October of the current year.
 */
export function getSlaughterWindow({ placementMonth: chosenMonth, daysOnFeed }, today) {
  const earliestMonth = addMonthsToMonth(toMonthString(today), -PAST_PLACEMENT_MONTH_COUNT);
  const placementMonth =
    chosenMonth && chosenMonth >= earliestMonth ? chosenMonth : `${today.slice(0, 4)}-10`;
  return { placementMonth, finishMonth: toMonthString(addDaysToDate(`${placementMonth}-15`, daysOnFeed)) };
}

function toMonthIndex(month) {
  return Number(month.slice(0, 4)) * 12 + Number(month.slice(5));
}

function findNearestQuote(quotes, month) {
  const getDistance = (quote) => Math.abs(toMonthIndex(quote.contractMonth) - toMonthIndex(month));
  // `least` returns the first minimum, so the descending order gives a tie to the later month.
  return least([...quotes].reverse(), getDistance);
}

/**
 * Selects the quote of `commodity` that applies to `slaughterWindow`, from `quotes` in ascending month order:
 * Live Cattle (LE) is the first in or after the finish month, Feeder Cattle (GF) the nearest to the placement
 * month, and Corn (ZC) the first in or after the placement month.
 *
 * Returns `{ quote, targetMonth, isBeyondLastRow }`, or null without a quote of that commodity. When no row
 * reaches `targetMonth`, `quote` is the farthest row, which serves as a prefill and is not highlighted.
 */
export function selectWindowQuote(quotes, commodity, { placementMonth, finishMonth }) {
  const curve = quotes.filter((quote) => quote.commodity === commodity);
  if (curve.length === 0) return null;

  const targetMonth = commodity === 'LE' ? finishMonth : placementMonth;
  const quote =
    commodity === 'GF'
      ? findNearestQuote(curve, targetMonth)
      : curve.find(({ contractMonth }) => contractMonth >= targetMonth);
  return { quote: quote ?? curve.at(-1), targetMonth, isBeyondLastRow: !quote };
}
