import { DAY_MS, HOUR_MS } from '../../src/constants/durations';
import { addDaysToDate, addMonthsToMonth, toDateString, toMonthString, toTime } from '../../src/utils/dates';
import { buildArchiveListing } from '../../test/fixtures/auctionArchive';
import { createPublishedReportEndpoints } from '../../test/fixtures/publishedReport';
import { buildSampleSalePdf } from './sampleSales';

const SATURDAY = 6;
const WEEKLY_SUMMARY = { weekday: SATURDAY, isSummary: true, publishDelayHours: 58 };
// `weekday` counts from Sunday as 0. A report with `months` (1-12) keeps its last file for the rest of the year.
const SCHEDULES_BY_REPORT_ID = {
  1774: { source: 'auctionA', weekday: 3, size: 1 },
  1776: { source: 'auctionA', weekday: 5, size: 0.6, months: [1, 2, 11, 12] },
  1777: { source: 'auctionB', weekday: 4, size: 0.85 },
  1775: { source: 'auctionB', weekday: 1, size: 0.7, months: [11, 12] },
  1773: { source: 'moreBarns', weekday: 2, size: 0.7 },
  2103: { source: 'moreBarns', weekday: 3, size: 0.9 },
  2104: { source: 'moreBarns', weekday: 2, size: 0.04 },
  1778: { source: 'moreBarns', ...WEEKLY_SUMMARY, size: 2.6 },
  2100: { source: 'moreBarns', ...WEEKLY_SUMMARY, size: 1.4 },
  2027: { source: 'moreBarns', ...WEEKLY_SUMMARY, size: 6 },
};

/** Returns the report's newest sale that was published by `time`. */
function findLatestSale(reportId, time) {
  const { weekday, months, size, isSummary, publishDelayHours = 20 } = SCHEDULES_BY_REPORT_ID[reportId];
  const publishDelayMs = publishDelayHours * HOUR_MS;
  const lastDay = new Date(time - publishDelayMs);
  let saleDate = addDaysToDate(toDateString(lastDay), -((lastDay.getDay() - weekday + 7) % 7));
  while (months && !months.includes(Number(saleDate.slice(5, 7)))) saleDate = addDaysToDate(saleDate, -7);
  const startDate = isSummary ? addDaysToDate(saleDate, -SATURDAY) : undefined;
  return { reportId, saleDate, startDate, size, publishedAt: toTime(saleDate) + publishDelayMs };
}

const LATEST_REPORT_ENDPOINTS = Object.entries(SCHEDULES_BY_REPORT_ID).flatMap(([id, { source }]) =>
  createPublishedReportEndpoints({
    source,
    reportIds: [id],
    getRelease(reportId, now) {
      const sale = findLatestSale(reportId, now);
      return { ...sale, endDate: sale.saleDate };
    },
    buildPdf: (reportId, now) => buildSampleSalePdf(findLatestSale(reportId, now)),
  }),
);

function listSalesInMonth(reportId, month, now) {
  const sales = [];
  let sale = findLatestSale(reportId, Math.min(now, toTime(addMonthsToMonth(month, 2))));
  while (sale.saleDate >= month) {
    if (toMonthString(sale.saleDate) === month) sales.push(sale);
    sale = findLatestSale(reportId, sale.publishedAt - DAY_MS);
  }
  return sales;
}

const ID_GROUP = `(${Object.keys(SCHEDULES_BY_REPORT_ID).join('|')})`;
const ARCHIVE_ENDPOINTS = [
  {
    source: 'auctionArchive',
    pattern: new RegExp(`/get_previous_release/${ID_GROUP}\\?type=month&month=(\\d+)&year=(\\d+)$`),
    respond: ({ match: [, id, month, year], now }) =>
      buildArchiveListing(listSalesInMonth(Number(id), `${year}-${month.padStart(2, '0')}`, now)),
  },
  {
    source: 'auctionArchive',
    pattern: new RegExp(`/filerepo/sites/default/files/${ID_GROUP}/([\\d-]+)/`),
    respond: ({ match: [, id, saleDate] }) =>
      buildSampleSalePdf(findLatestSale(Number(id), toTime(addDaysToDate(saleDate, 4)))),
  },
];

export const AUCTION_ENDPOINTS = [...LATEST_REPORT_ENDPOINTS, ...ARCHIVE_ENDPOINTS];
