import { HOUR_MS, SECOND_MS } from '../../constants/durations';

const LISTING_URL = 'https://marsapi.ams.usda.gov/services/v3.1/public/listPublishedReport';
// The listing only saves a download, so it must not delay one for long.
const LISTING_TIMEOUT_MS = 5 * SECOND_MS;
// A correction keeps the report's date, so only time shows that the PDF has caught up with the listing.
const CORRECTION_DELAY_MS = HOUR_MS;

/** The public address of a report. USDA overwrites it with each release. */
export function getLatestReportUrl(reportId) {
  return `https://www.ams.usda.gov/mnreports/ams_${reportId}.pdf`;
}

/** Resolves to the listing's newest release, or to null when the listing fails or is unreadable. */
async function fetchLatestRelease(httpClient, reportId) {
  try {
    const url = `${LISTING_URL}/${reportId}?format=json`;
    const { reports } = await httpClient.getJson(url, { timeoutMs: LISTING_TIMEOUT_MS });
    const releases = reports
      .map((release) => ({ ...release, publishedAt: Number(release.publishedDateMilliseconds) }))
      .filter((release) => release.publishedAt > 0);
    return releases.sort((first, second) => second.publishedAt - first.publishedAt)[0] ?? null;
  } catch {
    return null;
  }
}

/**
 * Downloads and parses the Market News report `reportId`, unless USDA still lists the release `publishedAt`.
 * Resolves to null when it is unchanged, else to `{ report, publishedAt }`; store both and pass `publishedAt`
 * next time. The listing can update before the PDF does, so `publishedAt` is null until
 * `getReportDate(report)` equals the listed end date, and while a final release still has a preliminary PDF.
 */
export async function fetchReportIfChanged(
  { httpClient, clock },
  { reportId, publishedAt, parseReport, getReportDate },
) {
  const release = await fetchLatestRelease(httpClient, reportId);
  if (release && release.publishedAt === publishedAt) return null;

  const report = parseReport(await httpClient.getBytes(getLatestReportUrl(reportId)));
  const isRecentCorrection = release?.correction && clock.now() - release.publishedAt < CORRECTION_DELAY_MS;
  const isSuperseded = release?.final && report.isPreliminary;
  const isListedRelease =
    release?.reportEndDate === getReportDate(report) && !isRecentCorrection && !isSuperseded;
  return { report, publishedAt: isListedRelease ? release.publishedAt : null };
}
