import { sum } from 'd3-array';
import { DAY_MS } from '../../../src/constants/durations';
import { summarizeCondition } from '../../../src/domain/range/conditionSummaries';
import { UnreachableError } from '../../../src/services/sourceErrors';
import { HttpReply } from '../../fakes/fakeNetwork';
import { createRangeHarness } from '../../support/rangeHarness';

const CARTER_COUNTY = '30011';
const GALLATIN_COUNTY = '30031';
const HILL_COUNTY = '30041';

function refuseRequests(network, pattern) {
  network.addEndpoint({ source: 'test', pattern, respond: () => new HttpReply(500) });
}

describe('snowpack', () => {
  test('a county without a station sends no request', async () => {
    const { loadCondition, network } = createRangeHarness();
    await loadCondition('snowpack', CARTER_COUNTY);
    expect(network.requests).toEqual([]);
  });

  test('a later refresh requests only the last two weeks', async () => {
    const { loadCondition, network, clock } = createRangeHarness();
    await loadCondition('snowpack', HILL_COUNTY);
    clock.advanceTime(DAY_MS);
    await loadCondition('snowpack', HILL_COUNTY);
    expect(network.requests.slice(2).map(({ url }) => url)).toEqual([
      expect.stringContaining('beginDate=2027-03-01&endDate=2027-03-16'),
    ]);
  });

  test('a new water year downloads its own ten years', async () => {
    const { loadCondition, network, clock } = createRangeHarness();
    await loadCondition('snowpack', HILL_COUNTY);
    clock.setTime('2027-10-05T12:00:00-06:00');
    await loadCondition('snowpack', HILL_COUNTY);
    expect(network.requests.at(-1).url).toContain('beginDate=2017-10-01&endDate=2027-09-30');
  });

  test('one failing station does not fail the county', async () => {
    const { loadCondition, network } = createRangeHarness();
    refuseRequests(network, /stationTriplets=363:MT/);
    expect(await loadCondition('snowpack')).toMatchObject({ value: expect.any(Number), baseline: '10-year' });
  });

  test('the load fails when every station does', async () => {
    const { loadCondition, network } = createRangeHarness();
    network.setMode('snowpack', 'unreachable');
    await expect(loadCondition('snowpack')).rejects.toThrow(UnreachableError);
  });

  test('the 1991-2020 baseline is used when the ten years fail to download', async () => {
    const { loadCondition, network } = createRangeHarness();
    refuseRequests(network, /beginDate=2016-10-01/);
    expect(await loadCondition('snowpack')).toMatchObject({
      value: expect.any(Number),
      baseline: '1991–2020',
    });
  });
});

describe('drought', () => {
  test('asks for JSON, because the service sends CSV by default', async () => {
    const { loadCondition, network } = createRangeHarness();
    await loadCondition('drought');
    expect(network.requests[0].headers.accept).toBe('application/json');
  });

  test('an empty response keeps the stored map', async () => {
    const { loadCondition, network } = createRangeHarness();
    const storedCondition = await loadCondition('drought');
    network.addEndpoint({ source: 'test', pattern: /usdmdataservices/, respond: () => [] });
    expect(await loadCondition('drought')).toEqual(storedCondition);
  });
});

async function loadCounty({ cache, rangeSource }, fips) {
  const entries = await Promise.all(rangeSource.listResources({ county: fips }).map(cache.refreshResource));
  return entries.map((entry) => entry.data);
}

test('the county with the most stations stores under 60 KB at the end of a water year', async () => {
  const harness = createRangeHarness('2027-09-30T12:00:00-06:00');
  await loadCounty(harness, GALLATIN_COUNTY);
  expect(sum(harness.storage.entries.values(), (json) => json.length)).toBeLessThan(60_000);
});

test('each condition keeps metric, value, asOf and source', async () => {
  const conditions = await loadCounty(createRangeHarness(), CARTER_COUNTY);
  expect(conditions.map(Object.keys)).toEqual(
    Array(5).fill(expect.arrayContaining(['metric', 'value', 'asOf', 'source'])),
  );
});

test.each(['2026-10-01', '2026-11-12', '2027-01-01', '2027-05-15', '2027-09-30', '2028-02-29'])(
  'no text has a missing number on %s',
  async (today) => {
    const conditions = await loadCounty(createRangeHarness(`${today}T12:00`), HILL_COUNTY);
    const summaries = conditions.map((condition) => summarizeCondition(condition, today));
    expect(JSON.stringify(summaries)).not.toMatch(/NaN|undefined/);
  },
);
