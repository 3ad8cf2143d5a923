// `reportStates` maps a report id to `{ saleDate, checkedAt, hasFailed }`: the sale at its public address,
// when that was last confirmed, and whether the last refresh of that report failed.
import { ARCHIVE_ORIGIN, AUCTION_MAX_AGE_MS, SALE_WEEK_DAYS } from '../../constants/auctions';
import { addDaysToDate, toTime } from '../../utils/dates';

const isPermanentUrl = (url) => !url.includes('/mnreports/');

/** True while USDA cannot have overwritten the report's public address with a later sale. */
function isAtPublicAddress(sale, state, currentTime) {
  if (state?.saleDate !== sale.saleDate) return false;
  const nextSaleTime = toTime(addDaysToDate(sale.saleDate, SALE_WEEK_DAYS));
  return currentTime < nextSaleTime || currentTime - state.checkedAt < AUCTION_MAX_AGE_MS;
}

/**
 * Returns `{ url, isArchivePage }` for the sale's own document: its permanent address when known, else the
 * public address while that still holds this sale, else the report's archive page.
 */
export function getReportLink(sale, { reportStates, archivedSales, currentTime }) {
  const { reportUrl } = archivedSales.find(({ id }) => id === sale.id) ?? sale;
  if (isPermanentUrl(reportUrl) || isAtPublicAddress(sale, reportStates[sale.reportId], currentTime)) {
    return { url: reportUrl, isArchivePage: false };
  }
  return { url: `${ARCHIVE_ORIGIN}/viewReport/${sale.reportId}`, isArchivePage: true };
}

/** Returns when the report of `sale` last answered, which the barn's other report does not change. */
export function getSaleCheckTime(sale, reportStates) {
  return reportStates[sale.reportId]?.checkedAt ?? sale.fetchedAt;
}

/** Returns the auction's report that failed while its other report answered, or null. */
export function findFailedReport({ reports }, reportStates) {
  return reports.find(({ id }) => reportStates[id]?.hasFailed) ?? null;
}
