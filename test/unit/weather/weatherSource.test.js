import { DAY_MS, HOUR_MS } from '../../../src/constants/durations';
import { createSources } from '../../../src/services/createServices';
import { NoCoverageError } from '../../../src/services/weather/nwsClient';
import { HttpReply } from '../../fakes/fakeNetwork';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { buildGridResponse, buildPointResponse } from '../../fixtures/nwsResponses';

const BILLINGS = { locationKey: 'current', lat: 45.78, lon: -108.5 };
const MILES_CITY = { locationKey: 'current', lat: 46.41, lon: -105.84 };
const POINT_PATTERN = /\/points\//;
const GRID_PATTERN = /\/gridpoints\/[^/]+\/[^/]+$/;

function createContext() {
  const platform = createFakePlatform();
  const { cache, weatherSource } = createSources(platform);
  return {
    ...platform,
    cache,
    weatherSource,
    loadSnapshot: async (location) =>
      (await cache.refreshResource(weatherSource.getSnapshotResource(location))).data,
    readSnapshot: (location) => cache.readEntry(weatherSource.getSnapshotResource(location).key),
    respondWith: (pattern, respond) => platform.network.addEndpoint({ source: 'test', pattern, respond }),
    countRequests: (pattern) => platform.network.requests.filter(({ url }) => pattern.test(url)).length,
  };
}

afterEach(() => jest.useRealTimers());

test('the ranch needs four requests, with coordinates of two decimals', async () => {
  const { cache, weatherSource, network } = createContext();
  await Promise.all(
    weatherSource.listResources({ ranchLat: 45.7812, ranchLon: -110.4863 }).map(cache.refreshResource),
  );
  expect(network.requests.map(({ url }) => url).sort()).toEqual([
    'https://api.weather.gov/alerts/active?point=45.78,-110.49',
    'https://api.weather.gov/gridpoints/BYZ/580,871',
    'https://api.weather.gov/gridpoints/BYZ/580,871/forecast',
    'https://api.weather.gov/points/45.78,-110.49',
  ]);
});

test.each([
  [23 * HOUR_MS, 1],
  [DAY_MS, 2],
])('after %d ms the point has had %d requests', async (elapsedMs, expected) => {
  const { loadSnapshot, clock, countRequests } = createContext();
  await loadSnapshot(BILLINGS);
  clock.advanceTime(elapsedMs);
  await loadSnapshot(BILLINGS);
  expect(countRequests(POINT_PATTERN)).toBe(expected);
});

test('an old point serves while its endpoint fails', async () => {
  const { loadSnapshot, clock, respondWith } = createContext();
  await loadSnapshot(BILLINGS);
  clock.advanceTime(2 * DAY_MS);
  respondWith(POINT_PATTERN, () => new HttpReply(403));
  expect((await loadSnapshot(BILLINGS)).updatedAt).toMatch(/^2026-10-24/);
});

test('a grid 404 requests the point again and follows its new URL', async () => {
  const { loadSnapshot, respondWith, network } = createContext();
  await loadSnapshot(BILLINGS);
  respondWith(/BYZ\/660,871$/, () => new HttpReply(404));
  respondWith(POINT_PATTERN, () => buildPointResponse({ cell: 'BYZ/1,2' }));
  await loadSnapshot(BILLINGS);
  expect(network.requests.at(-1).url).toBe('https://api.weather.gov/gridpoints/BYZ/1,2');
});

test.each([
  [500, 3],
  [503, 3],
  [403, 1],
])('status %d gets %d attempts', async (status, expected) => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const { loadSnapshot, respondWith, countRequests } = createContext();
  respondWith(GRID_PATTERN, () => new HttpReply(status));
  await Promise.all([
    expect(loadSnapshot(BILLINGS)).rejects.toMatchObject({ status }),
    jest.advanceTimersByTimeAsync(3000),
  ]);
  expect(countRequests(GRID_PATTERN)).toBe(expected);
});

test('a location outside the United States has no coverage', async () => {
  await expect(createContext().loadSnapshot({ ...BILLINGS, lon: 108.5 })).rejects.toThrow(NoCoverageError);
});

test('a point without a grid has no coverage', async () => {
  const { loadSnapshot, respondWith } = createContext();
  respondWith(POINT_PATTERN, () => buildPointResponse({ forecastGridData: null }));
  await expect(loadSnapshot(BILLINGS)).rejects.toThrow(NoCoverageError);
});

test('an older forecast does not replace the stored one', async () => {
  const { loadSnapshot, respondWith } = createContext();
  const snapshot = await loadSnapshot(BILLINGS);
  respondWith(GRID_PATTERN, () => buildGridResponse({ start: '2026-10-19T00:00:00Z', tempF: [[168, 0]] }));
  expect(await loadSnapshot(BILLINGS)).toEqual(snapshot);
});

test('storage does not grow as the phone moves', async () => {
  const { loadSnapshot, storage } = createContext();
  await loadSnapshot(BILLINGS);
  const keyCount = storage.entries.size;
  for (const lat of [46, 46.5, 47]) await loadSnapshot({ ...BILLINGS, lat });
  expect(storage.entries.size).toBe(keyCount);
});

test('a moved phone leaves the ranch forecast stored', async () => {
  const { loadSnapshot, readSnapshot } = createContext();
  const ranch = { ...BILLINGS, locationKey: 'ranch' };
  for (const location of [ranch, BILLINGS, MILES_CITY]) await loadSnapshot(location);
  expect(await readSnapshot(ranch)).not.toBeNull();
});

test('a new location that fails to load leaves the previous forecast stored', async () => {
  const { loadSnapshot, readSnapshot, network } = createContext();
  await loadSnapshot(BILLINGS);
  network.setOnline(false);
  await Promise.allSettled([loadSnapshot(MILES_CITY)]);
  expect(await readSnapshot(BILLINGS)).not.toBeNull();
});

test('a late response for the previous location is discarded', async () => {
  const { loadSnapshot, readSnapshot, respondWith } = createContext();
  respondWith(/points\/45\.78/, async () => {
    await loadSnapshot(MILES_CITY);
    return buildPointResponse();
  });
  await Promise.allSettled([loadSnapshot(BILLINGS)]);
  expect(await readSnapshot(BILLINGS)).toBeNull();
  expect(await readSnapshot(MILES_CITY)).not.toBeNull();
});
