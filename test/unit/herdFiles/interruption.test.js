import { listPhotoFileNames } from '../../../src/domain/herd/photoNames';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { buildAnimal, generateAnimals } from '../../fixtures/herdFixtures';
import {
  createBackupBytes,
  importCsv,
  pickBackup,
  saveAnimals,
  startServices,
  waitForMaintenance,
} from '../../support/herdFileActions';
import { expectAtomicCommit } from '../../support/interruptedCommits';

const CURRENT_ANIMALS = [
  buildAnimal({ tag: 'old', photoUri: 'old.jpg' }),
  buildAnimal({ tag: 'both', photoUri: 'both.jpg' }),
];
const BACKUP_ANIMALS = [
  CURRENT_ANIMALS[1],
  buildAnimal({ tag: 'new', photoUri: 'new.jpg' }),
  ...generateAnimals(6),
];

/** Makes storage, photo and snapshot writes share one budget, as when the app is killed or the phone fills. */
function limitWrites(platform, writeCount) {
  const budget = { remainingCount: writeCount };
  const writers = {
    storage: ['setItem', 'removeItem', 'multiRemove'],
    photos: ['writeFile', 'removeFile'],
    files: ['writeDataFile', 'deleteDataFile'],
  };
  for (const [serviceName, functionNames] of Object.entries(writers)) {
    for (const functionName of functionNames) {
      const write = platform[serviceName][functionName];
      platform[serviceName][functionName] = (...parameters) => {
        budget.remainingCount -= 1;
        return budget.remainingCount < 0 ? Promise.reject(new Error('Interrupted')) : write(...parameters);
      };
    }
  }
  return budget;
}

async function readAfterRestart(platform) {
  const { herdStore, settingsStore, photos } = await startServices(platform);
  const { status, herd } = herdStore.getSnapshot();
  const photoFileNames = [...(herd?.values() ?? [])].flatMap(listPhotoFileNames);
  return {
    status,
    herd,
    ranchName: settingsStore.getSnapshot().ranchName,
    missingPhotoNames: photoFileNames.filter((fileName) => !photos.files.has(fileName)),
  };
}

async function createPlatformWithHerd() {
  const platform = createFakePlatform();
  const services = await startServices(platform);
  await services.settingsStore.updateSettings({ ranchName: 'Before' });
  await saveAnimals(services, CURRENT_ANIMALS);
  return platform;
}

async function createUnreadablePlatform() {
  const platform = await createPlatformWithHerd();
  platform.storage.entries.set('herd/manifest', '{');
  return platform;
}

test.each([
  ['an empty install', createFakePlatform],
  ['a herd', createPlatformWithHerd],
  ['an unreadable store', createUnreadablePlatform],
])(
  'a restore over %s, interrupted at any write, changes herd, photos and settings together',
  async (_name, createPlatform) => {
    const bytes = await createBackupBytes(BACKUP_ANIMALS, { ranchName: 'After' });

    async function runRestore(writeCount) {
      const platform = await createPlatform();
      const services = await startServices(platform);
      const backup = await pickBackup(services, bytes);
      const budget = limitWrites(platform, writeCount);
      const [{ status }] = await Promise.allSettled([services.herdFiles.restoreBackup(backup)]);
      await waitForMaintenance(services);
      const isComplete = budget.remainingCount >= 0;
      budget.remainingCount = Infinity;
      return { isComplete, isResolved: status === 'fulfilled', state: await readAfterRestart(platform) };
    }

    const before = await readAfterRestart(await createPlatform());
    const { state: after } = await runRestore(Infinity);
    expect(after).toMatchObject({ status: 'ready', ranchName: 'After', missingPhotoNames: [] });

    for (let writeCount = 0, isComplete = false; !isComplete; writeCount += 1) {
      const run = await runRestore(writeCount);
      expect(run.isResolved ? [after] : [before, after]).toContainEqual(run.state);
      isComplete = run.isComplete;
    }
  },
);

test('an import interrupted at any write adds all of its animals or none', () => {
  const lines = ['Tag,Sex,Dam', ...Array.from({ length: 12 }, (_, index) => `${index},heifer,old`)];
  return expectAtomicCommit({
    prepare: (services) => saveAnimals(services, CURRENT_ANIMALS),
    commit: (services) => importCsv(services, lines.join('\n')),
  });
});

test('an import does not start when its snapshot cannot be written', async () => {
  const services = await startServices(await createPlatformWithHerd());
  services.files.failWritesAfter(0);
  await expect(importCsv(services, 'Tag,Sex\n1,cow')).rejects.toThrow('File write failed');
  expect(services.herdStore.getSnapshot().herd.size).toBe(CURRENT_ANIMALS.length);
});
