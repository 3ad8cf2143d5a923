import { group, greatest, least, sort } from 'd3-array';
import { countDaysBetween } from '../../utils/dates';
import { roundTo } from '../../utils/numbers';

// Three weeks of trading days, and the current one.
const MAX_QUOTE_DATE_COUNT = 16;
const WEEK_DAY_COUNT = 7;
const WEEK_TOLERANCE_DAY_COUNT = 3;

export const EMPTY_FUTURES = { quotes: [], history: [] };

function listEarlierQuotes(history, { commodity, contractMonth, quoteTime }) {
  return history.filter(
    (other) =>
      other.commodity === commodity && other.contractMonth === contractMonth && other.quoteTime < quoteTime,
  );
}

function addChange(quote, history) {
  const previous = greatest(listEarlierQuotes(history, quote), (other) => other.quoteTime);
  return {
    ...quote,
    change: previous ? roundTo(quote.last - previous.last, 4) : null,
    changeSince: previous?.quoteTime ?? null,
  };
}

/** A month can have two cattle end dates, of which the earlier represents it. */
function selectMonthlyQuotes(quotes) {
  const quotesByMonth = group(quotes, (quote) => `${quote.commodity}/${quote.contractMonth}`);
  return [...quotesByMonth.values()].map((monthQuotes) => sort(monthQuotes, (quote) => quote.endDate)[0]);
}

/** Returns the `quotes` on the newest `dateCount` quote dates of each commodity. */
function selectRecentQuotes(quotes, dateCount) {
  return [...group(quotes, (quote) => quote.commodity).values()].flatMap((commodityQuotes) => {
    const recentDates = sort(new Set(commodityQuotes.map((quote) => quote.quoteTime))).slice(-dateCount);
    return commodityQuotes.filter((quote) => recentDates.includes(quote.quoteTime));
  });
}

/**
 * Adds a parsed `report` of `{ quoteDate, quotes }` to stored futures, and returns `{ quotes, history }`.
 * A commodity that the report lacks keeps its quotes, and a report for a stored date replaces that date.
 */
export function mergeFuturesReport(futures, report) {
  const newQuotes = selectMonthlyQuotes(report.quotes).map((quote) => ({
    ...quote,
    quoteTime: report.quoteDate,
  }));
  const isReplaced = ({ commodity, quoteTime }) =>
    quoteTime === report.quoteDate && newQuotes.some((quote) => quote.commodity === commodity);
  const allQuotes = [...futures.history.filter((quote) => !isReplaced(quote)), ...newQuotes];

  const history = selectRecentQuotes(allQuotes, MAX_QUOTE_DATE_COUNT);
  const latestQuotes = sort(selectRecentQuotes(history, 1), (quote) => quote.contractMonth);
  return { quotes: latestQuotes.map((quote) => addChange(quote, history)), history };
}

/** Returns the quote in `history` for the same month, 4 to 10 days before `quote` and nearest to 7, or null. */
export function findWeekEarlierQuote(history, quote) {
  const getOffset = (other) => Math.abs(countDaysBetween(other.quoteTime, quote.quoteTime) - WEEK_DAY_COUNT);
  const nearest = least(listEarlierQuotes(history, quote), getOffset);
  return nearest && getOffset(nearest) <= WEEK_TOLERANCE_DAY_COUNT ? nearest : null;
}
