import { greatest, rollups } from 'd3-array';
import { ARCHIVE_ORIGIN } from '../../../constants/auctions';
import { isDateString, parseUsDate } from '../../../utils/dates';
import { ParseError } from '../../sourceErrors';

const USDA_URL_PATTERN = /^https:\/\/(?:[a-z\d-]+\.)+usda\.gov\/\S+$/i;
const DATE_PATTERN = /\d{1,2}\/\d{1,2}\/\d{4}|\d{4}-\d\d-\d\d/g;

/** Returns the last date in text such as "Fri, 02/20/2026 - 00:00", or null. */
function findLastDate(text) {
  const dateText = String(text).match(DATE_PATTERN)?.at(-1) ?? '';
  return isDateString(dateText) ? dateText : parseUsDate(dateText);
}

function parseRelease(row) {
  const address = String(row.document_url);
  const releaseTime = /\d\d:\d\d:\d\d/.exec(row.document_date)?.[0] ?? '';
  return {
    saleDate: findLastDate(row.report_end_date) ?? findLastDate(row.report_date),
    reportUrl: /^\/(?!\/)/.test(address) ? ARCHIVE_ORIGIN + address : address,
    releasedAt: `${findLastDate(row.document_date) ?? ''} ${releaseTime}`,
  };
}

/**
 * Returns `{ saleDate, reportUrl }` for each sale in a month of USDA's archive. A corrected sale is listed
 * twice, and its last release wins. Addresses outside usda.gov are dropped.
 */
export function parseArchiveListing(listing) {
  if (!Array.isArray(listing?.data)) throw new ParseError('Archive listing has no data array');
  const releases = listing.data
    .filter((row) => /^pdf$/i.test(row?.file_extension))
    .map(parseRelease)
    .filter(({ saleDate, reportUrl }) => saleDate && USDA_URL_PATTERN.test(reportUrl));
  return rollups(
    releases,
    (saleReleases) => greatest(saleReleases, (release) => release.releasedAt).reportUrl,
    (release) => release.saleDate,
  ).map(([saleDate, reportUrl]) => ({ saleDate, reportUrl }));
}
