import { DAY_MS, HOUR_MS } from '../../../src/constants/durations';
import { createCache } from '../../../src/services/cache';
import { createHttpClient } from '../../../src/services/httpClient';
import { createAuctionSource } from '../../../src/services/market/auctions/auctionSource';
import { ParseError, UnreachableError } from '../../../src/services/sourceErrors';
import { createFakeClock } from '../../fakes/fakeClock';
import { createFakeStorage } from '../../fakes/fakeStorage';
import { buildAuctionPdf, buildTable } from '../../fixtures/auctionReport';
import { buildPublishedReportListing } from '../../fixtures/publishedReport';
import { createLoopbackFetch } from '../../support/loopbackFetch';
import { setUpLoopbackServers } from '../../support/loopbackServer';

const STALL_TIMEOUT_MS = 300;
const startServer = setUpLoopbackServers();

function buildPdf(reportId, saleDate, lots = [{ head: 30, weightLb: 520, price: 300 }]) {
  return buildAuctionPdf({ reportId, saleDate, tables: [buildTable(lots)] });
}

/** Auction A on a loopback server. `replies` maps a URL's last segment to a body or a function of the response. */
async function setUpAuction() {
  const replies = { 'ams_1774.pdf': buildPdf(1774, '2026-10-21') };
  const requestedNames = [];
  const origin = await startServer((request, response) => {
    const name = request.url.split('?')[0].split('/').at(-1);
    const reply = replies[name] ?? (() => response.writeHead(404).end());
    requestedNames.push(name);
    return typeof reply === 'function' ? reply(response) : response.end(reply);
  });
  const clock = createFakeClock('2026-10-22T09:30:00-06:00');
  const storage = createFakeStorage();
  const cache = createCache({ storage, clock });
  const httpClient = createHttpClient({ fetch: createLoopbackFetch(origin), userAgent: 'Rimrock/test' });
  const source = createAuctionSource({ httpClient, cache, clock });
  const [resource] = source.listAuctionResources({ extraAuctions: [] });

  function listRelease(release) {
    replies[1774] = JSON.stringify(
      buildPublishedReportListing({ reportId: 1774, publishedAt: 1, endDate: '2026-10-21', ...release }),
    );
  }

  const refresh = async () => (await cache.refreshResource(resource)).data;
  const countDownloads = () => requestedNames.filter((name) => name === 'ams_1774.pdf').length;
  return { replies, clock, storage, httpClient, source, refresh, listRelease, countDownloads };
}

const listDates = ({ sales }) => sales.map(({ saleDate }) => saleDate);

test('accumulates sales, newest first', async () => {
  const { replies, refresh } = await setUpAuction();
  await refresh();
  replies['ams_1774.pdf'] = buildPdf(1774, '2026-10-28');
  expect(listDates(await refresh())).toEqual(['2026-10-28', '2026-10-21']);
});

test('a corrected report replaces the whole sale', async () => {
  const { replies, refresh, listRelease, source } = await setUpAuction();
  listRelease();
  await refresh();
  listRelease({ publishedAt: 2, isCorrection: true });
  replies['ams_1774.pdf'] = buildPdf(1774, '2026-10-21', [{ head: 5, weightLb: 620, price: 280 }]);
  const { sales } = await refresh();
  expect(sales).toMatchObject([{ buckets: [{ bucketLowLb: 600 }] }]);
  expect((await source.readSaleDetail(sales[0].id)).lots).toMatchObject([{ avgPrice: 280 }]);
});

test.each([
  ['skips the download of an unchanged report', () => ({}), 1],
  ['downloads again while the listing is ahead of the PDF', () => ({ endDate: '2026-10-28' }), 2],
  ['downloads again in the hour after a correction', (now) => ({ publishedAt: now, isCorrection: true }), 2],
  ['downloads when the listing has no timestamp', () => ({ publishedAt: null }), 2],
])('%s', async (_name, getRelease, expectedCount) => {
  const { clock, refresh, listRelease, countDownloads } = await setUpAuction();
  listRelease(getRelease(clock.now()));
  await refresh();
  await refresh();
  expect(countDownloads()).toBe(expectedCount);
});

test('downloads the final report that follows a final listing', async () => {
  const { replies, refresh, listRelease } = await setUpAuction();
  const finalPdf = replies['ams_1774.pdf'];
  listRelease();
  replies['ams_1774.pdf'] = buildAuctionPdf({
    reportId: 1774,
    saleDate: '2026-10-21',
    status: 'Preliminary',
    tables: [],
  });
  await refresh();
  replies['ams_1774.pdf'] = finalPdf;
  expect((await refresh()).sales).toMatchObject([{ isPreliminary: false }]);
});

describe('a failed refresh leaves storage unchanged', () => {
  test.each([
    ['a 403', (response) => response.writeHead(403).end('Access denied'), UnreachableError],
    ['an HTML page', '<html>Service notice</html>', ParseError],
    ['a truncated file', buildPdf(1774, '2026-10-28').slice(0, 1500), ParseError],
    ['the wrong report', buildPdf(1777, '2026-10-28'), ParseError],
  ])('after %s', async (_name, reply, ErrorClass) => {
    const { replies, refresh, storage } = await setUpAuction();
    await refresh();
    const storedEntries = new Map(storage.entries);
    replies['ams_1774.pdf'] = reply;
    await expect(refresh()).rejects.toThrow(ErrorClass);
    expect(storage.entries).toEqual(storedEntries);
  });

  test('after a stalled body', async () => {
    const { replies, refresh, storage, httpClient } = await setUpAuction();
    await refresh();
    const storedEntries = new Map(storage.entries);
    const { getBytes } = httpClient;
    httpClient.getBytes = (url) => getBytes(url, { timeoutMs: STALL_TIMEOUT_MS });
    replies['ams_1774.pdf'] = (response) => response.write('%PDF-1.7');
    await expect(refresh()).rejects.toThrow(/timeout/);
    expect(storage.entries).toEqual(storedEntries);
  });
});

test('a seasonal report that is months old does not become the latest sale', async () => {
  const { replies, refresh } = await setUpAuction();
  replies['ams_1776.pdf'] = buildPdf(1776, '2026-02-27');
  expect(listDates(await refresh())).toEqual(['2026-10-21', '2026-02-27']);
});

test('a failing report keeps its sale and its check time while the other report answers', async () => {
  const { replies, refresh, clock } = await setUpAuction();
  replies['ams_1776.pdf'] = buildPdf(1776, '2026-02-27');
  await refresh();
  const checkedAt = clock.now();
  clock.advanceTime(7 * HOUR_MS);
  replies['ams_1774.pdf'] = '<html></html>';
  const data = await refresh();
  expect(listDates(data)).toContain('2026-10-21');
  expect(data.reportStates[1774]).toMatchObject({ checkedAt, hasFailed: true });
});

test('the entry read at startup holds ten sales and no lots', async () => {
  const { replies, refresh } = await setUpAuction();
  for (let day = 10; day < 22; day += 1) {
    replies['ams_1774.pdf'] = buildPdf(1774, `2026-10-${day}`);
    await refresh();
  }
  const { sales } = await refresh();
  expect(sales).toHaveLength(10);
  expect(sales[0]).not.toHaveProperty('lots');
});

test('removes the lots of an expired sale', async () => {
  const { replies, refresh, clock, source } = await setUpAuction();
  const [{ id }] = (await refresh()).sales;
  clock.advanceTime(800 * DAY_MS);
  replies['ams_1774.pdf'] = buildPdf(1774, '2028-12-20');
  await refresh();
  expect(await source.readSaleDetail(id)).toBeNull();
});

test('downloads an unchanged report again when its history is lost', async () => {
  const { refresh, listRelease, storage } = await setUpAuction();
  listRelease();
  await refresh();
  storage.entries.set('cache/v1/auctions/A/history', '{');
  expect(listDates(await refresh())).toEqual(['2026-10-21']);
});

test('a new sale joins the stored ones when storage is full', async () => {
  const { replies, refresh, storage } = await setUpAuction();
  await refresh();
  storage.failWritesAfter(0);
  replies['ams_1774.pdf'] = buildPdf(1774, '2026-10-28');
  expect(listDates(await refresh())).toEqual(['2026-10-28', '2026-10-21']);
});
