import { descending, min, range, sort } from 'd3-array';
import { AUCTIONS, SALE_RETENTION_MONTHS } from '../../constants/auctions';
import { addMonthsToMonth, toMonthString } from '../../utils/dates';

// Keeps an auction's history under Android's limit of 2 MB for one stored value.
const MAX_SALE_COUNT = 160;

/** Returns the two Billings auctions and those whose ids are in the `extraAuctions` setting. */
export function listEnabledAuctions({ extraAuctions }) {
  return AUCTIONS.filter((auction) => auction.isDefault || extraAuctions.includes(auction.id));
}

/** Includes the report, because both reports of a barn can cover the same date. */
export function getSaleId({ auction, saleDate, reportId }) {
  return `${auction}-${saleDate}-${reportId}`;
}

/** Sorts newest first. Of two sales on one date, the larger comes first. */
export function sortSales(sales) {
  return sort(
    sales,
    (first, second) =>
      descending(first.saleDate, second.saleDate) || descending(first.totalHead, second.totalHead),
  );
}

/**
 * Adds `sale` to `sales`, replacing an earlier version of it, and drops sales past the retention period. That
 * period ends at `today` or the newest sale, whichever is earlier, so that one wrong date erases nothing.
 */
export function mergeSale(sales, sale, today) {
  const mergedSales = sortSales([sale, ...sales.filter(({ id }) => id !== sale.id)]);
  const lastMonth = toMonthString(min([today, mergedSales[0].saleDate]));
  const firstMonth = addMonthsToMonth(lastMonth, -SALE_RETENTION_MONTHS);
  return mergedSales.filter(({ saleDate }) => saleDate >= firstMonth).slice(0, MAX_SALE_COUNT);
}

/** Returns the last `monthCount` months through that of `today`, newest first. */
export function listRecentMonths(today, monthCount) {
  return range(monthCount).map((index) => addMonthsToMonth(toMonthString(today), -index));
}

/** Returns the `archivedSales` that are not among `storedSales`. */
export function listMissingSales(archivedSales, storedSales) {
  const storedIds = new Set(storedSales.map(({ id }) => id));
  return archivedSales.filter(({ id }) => !storedIds.has(id));
}
