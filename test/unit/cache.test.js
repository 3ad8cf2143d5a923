import { HOUR_MS } from '../../src/constants/durations';
import { createCache } from '../../src/services/cache';
import { createFakePlatform } from '../fakes/fakePlatform';

const counterResource = { key: 'counter', maxAgeMs: HOUR_MS, load: async (previous) => (previous ?? 0) + 1 };

async function createFilledCache() {
  const platform = createFakePlatform();
  const cache = createCache(platform);
  await cache.refreshResource(counterResource);
  return { ...platform, cache };
}

test.each([
  [HOUR_MS - 1, true],
  [HOUR_MS, false],
  [-HOUR_MS, false],
])('%i ms after its fetch, an entry has the freshness %s', async (durationMs, expected) => {
  const { cache, clock } = await createFilledCache();
  clock.advanceTime(durationMs);
  expect(cache.isEntryFresh(await cache.readEntry('counter'), HOUR_MS)).toBe(expected);
});

test('passes the stored data to the next load', async () => {
  const { cache } = await createFilledCache();
  expect((await cache.refreshResource(counterResource)).data).toBe(2);
});

test('keeps the stored entry when a load fails', async () => {
  const { cache } = await createFilledCache();
  const failingResource = { ...counterResource, load: () => Promise.reject(new Error('load failed')) };
  await expect(cache.refreshResource(failingResource)).rejects.toThrow('load failed');
  expect((await cache.readEntry('counter')).data).toBe(1);
});

test('replaces a corrupt entry', async () => {
  const { cache, storage } = await createFilledCache();
  await storage.setItem('cache/v1/counter', '{"da');
  expect((await cache.refreshResource(counterResource)).data).toBe(1);
});

describe('when storage is full', () => {
  async function createFullCache() {
    const context = await createFilledCache();
    context.storage.failWritesAfter(0);
    await context.cache.refreshResource(counterResource);
    return context;
  }

  test('the loaded data stays readable', async () => {
    const { cache } = await createFullCache();
    expect((await cache.readEntry('counter')).data).toBe(2);
  });

  test('the next successful write also saves the earlier entry', async () => {
    const { cache, storage, clock } = await createFullCache();
    storage.failWritesAfter(Infinity);
    await cache.writeEntry('other', 1);
    expect((await createCache({ storage, clock }).readEntry('counter')).data).toBe(2);
  });

  test('a later entry is not saved ahead of an earlier one', async () => {
    const { cache, storage } = await createFullCache();
    storage.failWritesAfter(1);
    await cache.writeEntry('other', 1);
    expect(storage.entries.has('cache/v1/other')).toBe(false);
  });
});
