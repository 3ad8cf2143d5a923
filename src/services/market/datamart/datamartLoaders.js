import { differenceInBusinessDays } from 'date-fns/differenceInBusinessDays';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import { mergeByDate } from '../../../domain/signals/priceSeries';
import { toTime } from '../../../utils/dates';
import { getLatestReportUrl } from '../publishedReport';
import { parseCutout, parseFedCash } from './datamartParsers';

const REPORTS_URL = 'https://mpr.datamart.ams.usda.gov/services/v1.1/reports';
// The newest stored reports are requested again, because a correction replaces their rows.
const OVERLAP_REPORT_COUNT = 2;

const FED_CASH_REPORT = {
  id: 2477,
  section: 'Detail',
  dateField: 'weekEnding',
  parseResponse: parseFedCash,
  countReportsBetween: differenceInWeeks,
  // A week is about 60 KB, so a longer request would not finish within the timeout on a rural link.
  maxRequestCount: 8,
  maxStoredCount: 104,
};

const CUTOUT_REPORT = {
  id: 2453,
  section: 'Current%20Cutout%20Values',
  dateField: 'date',
  parseResponse: parseCutout,
  countReportsBetween: differenceInBusinessDays,
  maxRequestCount: 260,
  maxStoredCount: 260,
};

function countReportsToRequest(report, storedRecords, now) {
  if (storedRecords.length === 0) return report.maxRequestCount;
  const missingCount = report.countReportsBetween(now, toTime(storedRecords.at(-1)[report.dateField]));
  return Math.min(Math.max(missingCount, 0) + OVERLAP_REPORT_COUNT, report.maxRequestCount);
}

async function loadRecords({ httpClient, clock }, report, storedRecords = []) {
  const reportCount = countReportsToRequest(report, storedRecords, clock.now());
  const response = await httpClient.getJson(
    `${REPORTS_URL}/${report.id}/${report.section}?lastReports=${reportCount}`,
  );
  const records = [...storedRecords, ...report.parseResponse(response)];
  return mergeByDate(records, report.dateField).slice(-report.maxStoredCount);
}

export async function loadFedCash(dependencies, previousData) {
  return {
    weeks: await loadRecords(dependencies, FED_CASH_REPORT, previousData?.weeks),
    reportUrl: getLatestReportUrl(FED_CASH_REPORT.id),
  };
}

export async function loadCutout(dependencies, previousData) {
  return {
    days: await loadRecords(dependencies, CUTOUT_REPORT, previousData?.days),
    reportUrl: getLatestReportUrl(CUTOUT_REPORT.id),
  };
}
