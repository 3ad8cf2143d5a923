// The fixtures are what version 1 of the app wrote. Users hold such data, so they are never regenerated.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { strToU8 } from 'fflate';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { createFakeStorage } from '../../fakes/fakeStorage';
import EXPECTED from '../../fixtures/formatVersion1/expected.json';
import STORAGE_ENTRIES from '../../fixtures/formatVersion1/storage.json';
import { restoreBackupBytes, startServices } from '../../support/herdFileActions';

const BACKUP_BYTES = new Uint8Array(
  readFileSync(path.join(__dirname, '../../fixtures/formatVersion1/backup.zip')),
);

function readRecords({ herdStore, settingsStore }) {
  const { herd, metadata } = herdStore.getSnapshot();
  return {
    settings: settingsStore.getSnapshot(),
    loads: metadata.loads,
    animals: EXPECTED.animals.map(({ id }) => herd.get(id)),
  };
}

test('a version 1 store opens with all of its records and settings', async () => {
  const platform = createFakePlatform({ storage: createFakeStorage(Object.entries(STORAGE_ENTRIES)) });
  expect(readRecords(await startServices(platform))).toMatchObject(EXPECTED);
});

describe('a version 1 backup', () => {
  let services;

  beforeAll(async () => {
    services = await startServices();
    await restoreBackupBytes(services, BACKUP_BYTES);
  });

  test('restores all of its records and settings', () => {
    expect(readRecords(services)).toMatchObject(EXPECTED);
  });

  test('restores its photos', () => {
    expect(Object.fromEntries(services.photos.files)).toEqual({
      'cow.jpg': strToU8('cow.jpg'),
      'cow.thumb.jpg': strToU8('cow.thumb.jpg'),
    });
  });
});
