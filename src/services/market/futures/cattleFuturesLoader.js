import { MINUTE_MS } from '../../../constants/durations';
import { EMPTY_FUTURES, mergeFuturesReport } from '../../../domain/signals/futures';
import { ParseError } from '../../sourceErrors';
import { parseLrpListing } from './lrpListingParser';
import { parseLrpArchive } from './lrpParser';

const DIRECTORY_URL = 'https://pubfs-rma.fpac.usda.gov/pub/References/adm_livestock';
const ARCHIVE_TIMEOUT_MS = MINUTE_MS;
const MAX_ARCHIVE_ATTEMPTS = 3;
const JULY_INDEX = 6;

async function fetchListing(httpClient, cropYear) {
  return parseLrpListing(await httpClient.getText(`${DIRECTORY_URL}/${cropYear}/`));
}

/** RMA's year, and its directory, starts on July 1. The new directory can be missing or short at first. */
async function listArchiveNames({ httpClient, clock }) {
  const now = new Date(clock.now());
  const cropYear = now.getFullYear() + (now.getMonth() >= JULY_INDEX ? 1 : 0);
  if (now.getMonth() !== JULY_INDEX) return fetchListing(httpClient, cropYear);

  const names = await fetchListing(httpClient, cropYear).catch((error) => {
    if (error.status !== 404) throw error;
    return [];
  });
  if (names.length >= MAX_ARCHIVE_ATTEMPTS) return names;
  return [...names, ...(await fetchListing(httpClient, cropYear - 1))];
}

async function fetchReport({ httpClient }, archiveName) {
  const url = `${DIRECTORY_URL}/${archiveName.slice(0, 4)}/${archiveName}`;
  return parseLrpArchive(await httpClient.getBytes(url, { timeoutMs: ARCHIVE_TIMEOUT_MS }));
}

/**
 * Downloads each archive once: the data keeps the newest `archiveName` that was read. When that archive has no
 * cattle rows the earlier unread archives are tried, and when they have none either the stored quotes remain.
 */
export async function loadCattleFutures(dependencies, previousData) {
  const archiveNames = await listArchiveNames(dependencies);
  if (archiveNames.length === 0) throw new ParseError('RMA directory listing has no full LRP archive');
  const unreadNames = archiveNames.filter((name) => name > (previousData?.archiveName ?? ''));
  if (unreadNames.length === 0) return previousData;

  let futures = previousData ?? EMPTY_FUTURES;
  for (const name of unreadNames.slice(0, MAX_ARCHIVE_ATTEMPTS)) {
    const report = await fetchReport(dependencies, name);
    futures = mergeFuturesReport(futures, report);
    if (report.quotes.length > 0) break;
  }
  return { ...futures, archiveName: unreadNames[0] };
}
