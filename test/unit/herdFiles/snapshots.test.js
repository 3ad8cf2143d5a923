import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/constants/durations';
import { createServices } from '../../../src/services/createServices';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { buildAnimal } from '../../fixtures/herdFixtures';
import {
  createBackupBytes,
  importCsv,
  pickBackup,
  restoreBackupBytes,
  saveAnimals,
  startServices,
  waitForMaintenance,
} from '../../support/herdFileActions';

const PHOTO_ANIMAL = buildAnimal({ tag: 'photo', photoUri: 'a.jpg' });
const PHOTO_FILE_NAMES = ['a.jpg', 'a.thumb.jpg'];

let platform;
let services;

beforeEach(async () => {
  platform = createFakePlatform();
  services = await startServices(platform);
  await saveAnimals(services, [buildAnimal()]);
});

async function addAnimalAfter(delayMs, animal = buildAnimal({ tag: String(platform.clock.now()) })) {
  platform.clock.advanceTime(delayMs);
  await saveAnimals(services, [animal]);
}

async function removeAnimal({ id }) {
  await services.herdStore.commitChange(() => ({ removedIds: [id] }));
  await waitForMaintenance(services);
}

async function describeSnapshots() {
  const snapshots = await services.herdFiles.listSnapshots();
  return snapshots.map(({ reason, manifest }) => `${reason} ${manifest?.counts.animalCount}`);
}

const DAMAGE_CASES = [
  ['missing', () => platform.storage.entries.clear()],
  ['unreadable', () => platform.storage.entries.set('herd/manifest', '{')],
];

test('creating the services does not load the herd', async () => {
  const restarted = createServices(platform);
  await waitForMaintenance(restarted);
  expect(restarted.herdStore.getSnapshot().status).toBe('loading');
});

describe('snapshots', () => {
  test('are not renewed within the hour', async () => {
    await addAnimalAfter(59 * MINUTE_MS);
    expect(await describeSnapshots()).toEqual(['daily 1']);
  });

  test('of one day replace each other', async () => {
    await addAnimalAfter(HOUR_MS);
    expect(await describeSnapshots()).toEqual(['daily 2']);
  });

  test('catch up with the last changes at the next start', async () => {
    await addAnimalAfter(MINUTE_MS);
    platform.clock.advanceTime(DAY_MS);
    services = await startServices(platform);
    expect(await describeSnapshots()).toEqual(['daily 2', 'daily 1']);
  });

  test('are not repeated for an unchanged herd', async () => {
    platform.clock.advanceTime(DAY_MS);
    services = await startServices(platform);
    expect(await describeSnapshots()).toEqual(['daily 1']);
  });

  test('are kept for the last five days with changes', async () => {
    for (let day = 0; day < 6; day += 1) await addAnimalAfter(DAY_MS);
    expect(await describeSnapshots()).toEqual(['daily 7', 'daily 6', 'daily 5', 'daily 4', 'daily 3']);
  });

  test('are kept for the last three imports', async () => {
    for (const tag of [1, 2, 3, 4]) await importCsv(services, `Tag,Sex\n${tag},cow`);
    expect(await describeSnapshots()).toEqual(['import 4', 'import 3', 'import 2', 'daily 1']);
  });

  test('undo a restore, photos and settings included', async () => {
    await services.settingsStore.updateSettings({ ranchName: 'Before' });
    await addAnimalAfter(MINUTE_MS, PHOTO_ANIMAL);
    const { herd } = services.herdStore.getSnapshot();
    await restoreBackupBytes(services, await createBackupBytes([buildAnimal({ tag: 'other' })]));

    const [{ fileName }] = await services.herdFiles.listSnapshots();
    await services.herdFiles.restoreBackup(await services.herdFiles.readSnapshot(fileName));
    expect(services.herdStore.getSnapshot().herd).toEqual(herd);
    expect(services.settingsStore.getSnapshot().ranchName).toBe('Before');
    expect(await platform.photos.listFiles()).toEqual(PHOTO_FILE_NAMES);
  });

  test.each(DAMAGE_CASES)('are never taken of a store that is %s', async (_name, damageStore) => {
    damageStore();
    platform.clock.advanceTime(DAY_MS);
    services = await startServices(platform);
    expect(await describeSnapshots()).toEqual(['daily 1']);
  });
});

test('the last snapshot before the store went missing outlasts those of the new herd', async () => {
  await addAnimalAfter(HOUR_MS);
  const [{ fileName }] = await services.herdFiles.listSnapshots();
  platform.storage.entries.clear();
  services = await startServices(platform);
  await addAnimalAfter(HOUR_MS);
  services = await startServices(platform);
  for (let day = 0; day < 6; day += 1) await addAnimalAfter(DAY_MS);
  expect((await services.herdFiles.readSnapshot(fileName)).counts.animalCount).toBe(2);
});

describe('a photo', () => {
  test('is deleted with its animal', async () => {
    await addAnimalAfter(MINUTE_MS, PHOTO_ANIMAL);
    await removeAnimal(PHOTO_ANIMAL);
    expect(await platform.photos.listFiles()).toEqual([]);
  });

  test('is kept until the last snapshot that refers to it expires', async () => {
    await addAnimalAfter(DAY_MS, PHOTO_ANIMAL);
    await removeAnimal(PHOTO_ANIMAL);
    for (let day = 0; day < 4; day += 1) await addAnimalAfter(DAY_MS);
    expect(await platform.photos.listFiles()).toEqual(PHOTO_FILE_NAMES);
    await addAnimalAfter(DAY_MS);
    expect(await platform.photos.listFiles()).toEqual([]);
  });

  test('that an interrupted save left behind is deleted at the next start', async () => {
    await platform.photos.writeFile('orphan.jpg', new Uint8Array(1));
    await startServices(platform);
    expect(await platform.photos.listFiles()).toEqual([]);
  });

  test('that a failed restore wrote is deleted at once', async () => {
    const backup = await pickBackup(services, await createBackupBytes([PHOTO_ANIMAL]));
    platform.storage.failWritesAfter(0);
    await expect(services.herdFiles.restoreBackup(backup)).rejects.toThrow('Storage write failed');
    await waitForMaintenance(services);
    expect(await platform.photos.listFiles()).toEqual([]);
  });

  test('is kept when its save overlaps the first cleanup', async () => {
    services = createServices(platform);
    await Promise.all([services.herdStore.loadHerd(), saveAnimals(services, [PHOTO_ANIMAL])]);
    expect(await platform.photos.listFiles()).toEqual(PHOTO_FILE_NAMES);
  });

  test.each(DAMAGE_CASES)('is kept while the store is %s', async (_name, damageStore) => {
    await addAnimalAfter(MINUTE_MS, PHOTO_ANIMAL);
    damageStore();
    await startServices(platform);
    expect(await platform.photos.listFiles()).toEqual(PHOTO_FILE_NAMES);
  });

  test('is kept while a snapshot cannot be read', async () => {
    await addAnimalAfter(MINUTE_MS, PHOTO_ANIMAL);
    platform.files.dataFiles.set('snapshots/9-0-import.zip', new Uint8Array(1));
    await removeAnimal(PHOTO_ANIMAL);
    expect(await platform.photos.listFiles()).toEqual(PHOTO_FILE_NAMES);
  });
});
