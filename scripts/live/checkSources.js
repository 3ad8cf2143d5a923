import { AUCTIONS } from '../../src/constants/auctions';
import { createSources } from '../../src/services/createServices';
import { addMonthsToMonth, toDateString, toMonthString } from '../../src/utils/dates';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { describeData } from './describeData';

// Livingston, in Park County, which has both snow stations and stream gauges.
const SETTINGS = {
  ranchLat: 45.66,
  ranchLon: -110.56,
  county: '30067',
  extraAuctions: AUCTIONS.map(({ id }) => id),
};

/** Wraps `fetch` to count decoded body bytes, and to log failed requests, which a source may recover from. */
function createMeteredFetch(fetch, meter) {
  return async function fetchAndMeasure(request) {
    const response = await fetch(request).catch((error) => {
      meter.failedRequests.push(`${error.message}: ${request.url}`);
      throw error;
    });
    if (!response.ok) meter.failedRequests.push(`HTTP ${response.status}: ${request.url}`);
    const body = await response.arrayBuffer();
    meter.byteCount += body.byteLength;
    return new Response(body, { status: response.status });
  };
}

async function checkArchive(marketSource, today) {
  const [{ id, reports }] = AUCTIONS;
  const month = addMonthsToMonth(toMonthString(today), -1);
  const [archivedSale] = await marketSource.fetchArchivedSales(id, reports[0].id, month);
  if (!archivedSale) throw new Error(`The archive lists no sale in ${month}`);
  const sale = await marketSource.downloadArchivedSale(archivedSale);
  return [sale.saleDate, `${sale.totalHead} head`];
}

function listChecks({ listResources, cache, marketSource }, today) {
  const resourceChecks = listResources(SETTINGS).map((resource) => ({
    name: resource.key,
    runCheck: async () => describeData(resource.key, (await cache.refreshResource(resource)).data, today),
  }));
  return [...resourceChecks, { name: 'auctions/archive', runCheck: () => checkArchive(marketSource, today) }];
}

/** Loads each source in turn, prints one line for each, and resolves to the process exit code. */
export async function checkSources({ config, fetch, clock, printLine }) {
  const meter = {};
  const sources = createSources({
    config,
    clock,
    fetch: createMeteredFetch(fetch, meter),
    storage: createFakeStorage(),
  });
  let exitCode = 0;

  for (const { name, runCheck } of listChecks(sources, toDateString(clock.now()))) {
    Object.assign(meter, { byteCount: 0, failedRequests: [] });
    const startTime = performance.now();
    try {
      const [date, value] = await runCheck();
      const durationMs = Math.round(performance.now() - startTime);
      printLine(`ok    ${name}  ${date}  ${value}  ${meter.byteCount} bytes  ${durationMs} ms`);
    } catch (error) {
      exitCode = 1;
      printLine(`FAIL  ${name}  ${error.message}`);
    }
    meter.failedRequests.forEach((description) => printLine(`        ${description}`));
  }
  return exitCode;
}
