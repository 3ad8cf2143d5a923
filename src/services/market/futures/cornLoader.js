import { EMPTY_FUTURES, mergeFuturesReport } from '../../../domain/signals/futures';
import { fetchReportIfChanged } from '../publishedReport';
import { parseCornReport } from './cornParser';

const MONTANA_REPORT_ID = 2771;
const IOWA_REPORT_ID = 2850;

async function loadReport(dependencies, reportId, previousData) {
  const download = await fetchReportIfChanged(dependencies, {
    reportId,
    publishedAt: previousData?.reportId === reportId ? previousData.publishedAt : null,
    parseReport: parseCornReport,
    getReportDate: (report) => report.reportDate,
  });
  if (!download) return previousData;
  const futures = mergeFuturesReport(previousData ?? EMPTY_FUTURES, download.report);
  return { ...futures, reportId, publishedAt: download.publishedAt };
}

/** Both grain reports print the same settlements, so Iowa's is used when Montana's fails. */
export function loadCorn(dependencies, previousData) {
  return loadReport(dependencies, MONTANA_REPORT_ID, previousData).catch(() =>
    loadReport(dependencies, IOWA_REPORT_ID, previousData),
  );
}
