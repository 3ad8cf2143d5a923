import * as fc from 'fast-check';
import { strToU8, unzipSync } from 'fflate';
import { seedSampleHerd } from '../../../dev/sampleData/sampleHerd';
import { DEFAULT_SETTINGS } from '../../../src/constants/defaultSettings';
import { SETTING_SCHEMAS } from '../../../src/domain/herd/backup/restoredSettings';
import { createHerd } from '../../../src/domain/herd/records';
import { shipLoad } from '../../../src/domain/herd/work/loads';
import { animalsArbitrary } from '../../fixtures/herdArbitraries';
import { buildAnimal, generateAnimals } from '../../fixtures/herdFixtures';
import {
  createBackupBytes,
  pickBackup,
  restoreBackupBytes,
  saveAnimals,
  shareBackupBytes,
  startServices,
  waitForMaintenance,
} from '../../support/herdFileActions';
import { readStoredHerd } from '../../support/interruptedCommits';

const ZIP_SIGNATURE = strToU8('PK\x03\x04PK\x07\x08');
const photoBytesArbitrary = fc
  .uint8Array({ maxLength: 200 })
  .map((bytes) => Uint8Array.of(...bytes, ...ZIP_SIGNATURE, ...bytes));
const SETTINGS = {
  ranchName: 'Lazy K',
  ranchLat: 45.78,
  ranchLon: -110.49,
  county: '30067',
  units: 'C',
  lastRefresh: '2026-10-21T15:00:00.000Z',
  extraAuctions: ['A'],
  myCalves: { sex: 'steer', weightLb: 550, headCount: 120 },
  placementMonth: '2026-11',
  daysOnFeed: 180,
  breakEvenInputs: { cornPricePerBushel: 4.5 },
  offerInputs: { isTwoWaySlide: true },
};

test('a backup restored on an empty install gives an equal herd, photos included', async () => {
  async function expectRoundTrip(animals, photoBytes) {
    const source = await startServices();
    await saveAnimals(source, animals);
    for (const fileName of source.photos.files.keys())
      source.photos.files.set(fileName, photoBytes.next().value);

    const target = await startServices();
    await restoreBackupBytes(target, await shareBackupBytes(source));
    expect((await readStoredHerd(target)).herd).toEqual(createHerd(animals));
    expect(target.photos.files).toEqual(source.photos.files);
  }
  const property = fc.asyncProperty(
    animalsArbitrary,
    fc.infiniteStream(photoBytesArbitrary),
    expectRoundTrip,
  );
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test('the sample herd, which the change functions build, passes validation', async () => {
  const source = await startServices();
  await seedSampleHerd(source);
  const backup = await pickBackup(source, await shareBackupBytes(source));
  expect(createHerd(backup.animals)).toEqual(source.herdStore.getSnapshot().herd);
});

test('a restore brings back every setting', async () => {
  const target = await startServices();
  await restoreBackupBytes(target, await createBackupBytes([buildAnimal()], SETTINGS));
  expect(target.settingsStore.getSnapshot()).toMatchObject(SETTINGS);
});

test('a restore brings back the shipped loads with their buyers', async () => {
  const source = await startServices();
  await saveAnimals(source, [buildAnimal()]);
  const load = { animalIds: ['id-A12'], date: '2026-10-22', buyer: 'Yellowstone Feeders' };
  await source.herdStore.commitChange((herd, context) => shipLoad(herd, load, context));
  const target = await startServices();
  await restoreBackupBytes(target, await shareBackupBytes(source));
  expect((await readStoredHerd(target)).metadata.loads).toMatchObject([load]);
});

test('every setting has a schema for its restore', () => {
  expect(Object.keys(SETTING_SCHEMAS).sort()).toEqual(Object.keys(DEFAULT_SETTINGS).sort());
});

test.each([
  { county: '99999' },
  { units: null },
  { ranchLat: 45 },
  { myCalves: { sex: 1 } },
  { offerInputs: [] },
  { extra: 1 },
])('the invalid setting %j is restored as its default', async (settings) => {
  const backup = await pickBackup(await startServices(), await createBackupBytes([buildAnimal()], settings));
  expect(backup.settings).toEqual(DEFAULT_SETTINGS);
});

test('a restore removes the animals that the backup does not have', async () => {
  const target = await startServices();
  await saveAnimals(target, [buildAnimal({ tag: 'old' })]);
  await restoreBackupBytes(target, await createBackupBytes([buildAnimal({ tag: 'new' })]));
  expect([...target.herdStore.getSnapshot().herd.keys()]).toEqual(['id-new']);
});

test('a restore does not rewrite a photo that is intact', async () => {
  const services = await startServices();
  await saveAnimals(services, [buildAnimal({ photoUri: 'a.jpg' })]);
  services.photos.files.set('a.thumb.jpg', strToU8('a.th'));
  const writeFile = jest.spyOn(services.photos, 'writeFile');
  await restoreBackupBytes(services, await createBackupBytes([buildAnimal({ photoUri: 'a.jpg' })]));
  expect(writeFile.mock.calls.map(([fileName]) => fileName)).toEqual(['a.thumb.jpg']);
});

test('a photo file that is gone does not prevent a backup', async () => {
  const services = await startServices();
  await saveAnimals(services, [buildAnimal({ photoUri: 'a.jpg' })]);
  services.photos.files.delete('a.jpg');
  const backup = await pickBackup(services, await shareBackupBytes(services));
  expect(backup.photoFileNames).toEqual(['a.thumb.jpg']);
});

test('a backup writes each photo before it reads the next', async () => {
  const services = await startServices();
  await saveAnimals(services, [buildAnimal({ photoUri: 'a.jpg' })]);
  const photoSize = 100_000;
  const steps = [];
  services.photos.readFile = async () => steps.push('read') && new Uint8Array(photoSize);
  services.files.shareFile = ({ writeContent }) =>
    writeContent((bytes) => bytes.length === photoSize && steps.push('write'));
  await services.herdFiles.shareBackup();
  expect(steps).toEqual(['read', 'write', 'read', 'write']);
});

test('a backup is a ZIP file with readable entries', async () => {
  const bytes = await createBackupBytes([buildAnimal({ photoUri: 'a.jpg' })]);
  expect(Object.keys(unzipSync(bytes))).toEqual([
    'rimrock-backup.json',
    'animals/1.json',
    'photos/a.jpg',
    'photos/a.thumb.jpg',
  ]);
});

test('the picked copy is deleted once it is released', async () => {
  const services = await startServices();
  (await pickBackup(services, await createBackupBytes([buildAnimal()]))).release();
  await waitForMaintenance(services);
  expect(services.files.pickedFileNames.size).toBe(0);
});

test('the progress of a restore rises to 1', async () => {
  const services = await startServices();
  await saveAnimals(services, generateAnimals(60));
  const backup = await pickBackup(services, await createBackupBytes([buildAnimal({ photoUri: 'a.jpg' })]));
  const fractions = [];
  await services.herdFiles.restoreBackup(backup, (fraction) => fractions.push(fraction));
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBeCloseTo(1);
});
