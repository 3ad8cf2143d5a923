import { addAnimals, deleteAnimal, updateAnimal } from '../../../src/domain/herd/animalChanges';
import { createHerd } from '../../../src/domain/herd/records';
import { createHerdStore } from '../../../src/services/herd/herdStore';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { buildAnimal, generateAnimals } from '../../fixtures/herdFixtures';
import { readStoredHerd } from '../../support/interruptedCommits';

const ANIMALS = generateAnimals(200, { eventsPerAnimal: 2 });
const addSteer = (tag) => (herd, context) => addAnimals(herd, [{ tag, sex: 'steer' }], context);
const listShardKeys = ({ storage }) => [...storage.entries.keys()].filter((key) => key.includes('/shard/'));

async function createStoredHerd(animals = ANIMALS) {
  const platform = createFakePlatform();
  const store = createHerdStore(platform);
  await store.replaceHerd(animals);
  return { platform, store };
}

test('reads nothing until it is first used', () => {
  const platform = createFakePlatform();
  const getItem = jest.spyOn(platform.storage, 'getItem');
  createHerdStore(platform).getSnapshot();
  expect(getItem).not.toHaveBeenCalled();
});

test('reopens a herd that is too large for one Android value', async () => {
  const animals = generateAnimals(700);
  const { platform } = await createStoredHerd(animals);
  expect(JSON.stringify(animals).length).toBeGreaterThan(2 * 1024 * 1024);
  expect((await readStoredHerd(platform)).herd).toEqual(createHerd(animals));
});

test('saving one animal writes its shard, then the manifest', async () => {
  const { platform, store } = await createStoredHerd();
  const setItem = jest.spyOn(platform.storage, 'setItem');
  await store.commitChange(addSteer('S1'));
  expect(setItem.mock.calls.map(([key]) => key)).toEqual([
    expect.stringContaining('/shard/'),
    'herd/manifest',
  ]);
});

test('a commit removes the shards that it superseded', async () => {
  const { platform, store } = await createStoredHerd([buildAnimal()]);
  await store.commitChange((herd, context) =>
    updateAnimal(herd, { animalId: 'id-A12', fields: { notes: 'Lame' } }, context),
  );
  expect(listShardKeys(platform)).toHaveLength(1);
});

test('concurrent commits each see the one before', async () => {
  const { store } = await createStoredHerd([]);
  const results = await Promise.allSettled(
    ['S1', 'S1', 'S2'].map((tag) => store.commitChange(addSteer(tag))),
  );
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});

test('a failed write leaves the snapshot unchanged', async () => {
  const { platform, store } = await createStoredHerd();
  const snapshot = store.getSnapshot();
  platform.storage.failWritesAfter(1);
  await expect(store.commitChange(addSteer('S1'))).rejects.toThrow();
  expect(store.getSnapshot()).toBe(snapshot);
});

test('a manifest write that reported failure but reached the disk survives a later interrupted commit', async () => {
  const { platform, store } = await createStoredHerd([buildAnimal()]);
  const { setItem } = platform.storage;
  const setNotes = (notes) => (herd, context) =>
    updateAnimal(herd, { animalId: 'id-A12', fields: { notes } }, context);
  const setItemSpy = jest.spyOn(platform.storage, 'setItem').mockImplementation(async (key, value) => {
    await setItem(key, value);
    if (key === 'herd/manifest') throw new Error('Write reported as failed');
  });
  await expect(store.commitChange(setNotes('first'))).rejects.toThrow();
  setItemSpy.mockRestore();
  platform.storage.failWritesAfter(1);
  await expect(store.commitChange(setNotes('second'))).rejects.toThrow();
  expect((await readStoredHerd(platform)).herd.get('id-A12').notes).toBe('first');
});

test('refuses a shard that Android could not read back, counting bytes', async () => {
  const { platform, store } = await createStoredHerd();
  const changedAnimals = [buildAnimal({ notes: '牛'.repeat(700_000) })];
  await expect(store.commitChange(() => ({ changedAnimals }))).rejects.toThrow('more records than');
  expect((await readStoredHerd(platform)).herd).toEqual(createHerd(ANIMALS));
});

test('a new install is missing, even after a metadata commit', async () => {
  const platform = createFakePlatform();
  await createHerdStore(platform).updateMetadata({ isSeen: true });
  expect(await createHerdStore(platform).loadHerd()).toMatchObject({
    isMissing: true,
    metadata: { isSeen: true },
  });
});

test('an emptied herd is not missing', async () => {
  const { platform, store } = await createStoredHerd([buildAnimal()]);
  await store.commitChange((herd, context) => deleteAnimal(herd, { animalId: 'id-A12' }, context));
  expect(await createHerdStore(platform).loadHerd()).toMatchObject({ isMissing: false, herd: new Map() });
});

test('a large commit reports progress up to 1', async () => {
  const onProgress = jest.fn();
  await createHerdStore(createFakePlatform()).replaceHerd(ANIMALS, { onProgress });
  expect(onProgress).toHaveBeenCalledTimes(64);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

describe.each([
  ['a truncated shard', (entries, shardKey) => entries.set(shardKey, '[{"id":')],
  ['a shard of other data', (entries, shardKey) => entries.set(shardKey, '[1]')],
  ['a lost shard', (entries, shardKey) => entries.delete(shardKey)],
  ['a truncated manifest', (entries) => entries.set('herd/manifest', '{')],
  ['a lost manifest', (entries) => entries.delete('herd/manifest')],
])('with %s', (_name, damageEntries) => {
  async function openDamagedStore() {
    const { platform } = await createStoredHerd();
    const { entries } = platform.storage;
    damageEntries(entries, listShardKeys(platform)[0]);
    return { platform, entries, damagedEntries: new Map(entries), store: createHerdStore(platform) };
  }

  test('the store is unreadable, and a commit writes nothing', async () => {
    const { store, entries, damagedEntries } = await openDamagedStore();
    await expect(store.commitChange(addSteer('S1'))).rejects.toThrow('could not be read');
    expect(store.getSnapshot()).toMatchObject({ status: 'unreadable', herd: null });
    expect(entries).toEqual(damagedEntries);
  });

  test('a restore and later commits keep every unreadable value', async () => {
    const { platform, store, entries, damagedEntries } = await openDamagedStore();
    await store.replaceHerd([buildAnimal()]);
    await createHerdStore(platform).commitChange(addSteer('S1'));
    expect((await readStoredHerd(platform)).herd.size).toBe(2);
    expect([...entries.values()]).toEqual(expect.arrayContaining([...damagedEntries.values()]));
  });
});

test('loading again recovers from a read that failed once', async () => {
  const { platform } = await createStoredHerd();
  const store = createHerdStore(platform);
  jest.spyOn(platform.storage, 'getItem').mockRejectedValueOnce(new Error('Database is locked'));
  expect((await store.loadHerd()).status).toBe('unreadable');
  expect((await store.loadHerd()).status).toBe('ready');
});

test('a newer schemaVersion is refused, even by a restore', async () => {
  const platform = createFakePlatform();
  const newerEntry = ['herd/manifest', '{"schemaVersion":2}'];
  platform.storage.entries.set(...newerEntry);
  await expect(createHerdStore(platform).replaceHerd(ANIMALS)).rejects.toThrow('newer Rimrock');
  expect([...platform.storage.entries]).toEqual([newerEntry]);
});
