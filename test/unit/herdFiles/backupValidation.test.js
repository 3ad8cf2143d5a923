import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { buildAnimal, generateAnimals } from '../../fixtures/herdFixtures';
import { createBackupBytes, pickBackup, startServices } from '../../support/herdFileActions';

const ANIMALS = [...generateAnimals(2, { eventsPerAnimal: 2 }), buildAnimal({ photoUri: 'a.jpg' })];
const MANIFEST_NAME = 'rimrock-backup.json';
const DAMAGED_MESSAGE = 'damaged or incomplete';

let validBytes;
let services;

beforeAll(async () => {
  validBytes = await createBackupBytes(ANIMALS);
  services = await startServices();
});

/** Returns the valid backup with correct checksums after `edit(entries)`. */
function editEntries(edit) {
  const entries = unzipSync(validBytes);
  edit(entries);
  return zipSync(entries, { level: 0 });
}

function editJson(name, edit) {
  return editEntries((entries) => {
    const value = JSON.parse(strFromU8(entries[name]));
    edit(value);
    entries[name] = strToU8(JSON.stringify(value));
  });
}

test('an unchanged backup that was packed again is accepted', async () => {
  expect(
    (
      await pickBackup(
        services,
        editEntries(() => {}),
      )
    ).counts,
  ).toEqual({ animalCount: 3, calvingCount: 1, treatmentCount: 3, photoCount: 1 });
});

test.each([
  ['an empty file', new Uint8Array(0)],
  ['a CSV file', strToU8('Tag,Sex\n'.repeat(20))],
  ['another ZIP file', zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })],
])('%s is refused as foreign', async (_name, bytes) => {
  await expect(pickBackup(services, bytes)).rejects.toThrow('not a Rimrock backup');
});

test('a newer format is refused with the advice to update', async () => {
  const bytes = editJson(MANIFEST_NAME, (manifest) =>
    Object.assign(manifest, { formatVersion: 2, counts: null }),
  );
  await expect(pickBackup(services, bytes)).rejects.toThrow('newer Rimrock');
});

test('a load without its animals is refused', async () => {
  const bytes = editJson(MANIFEST_NAME, ({ loads }) =>
    loads.push({ id: '1', date: '2026-10-22', buyer: '' }),
  );
  await expect(pickBackup(services, bytes)).rejects.toThrow(DAMAGED_MESSAGE);
});

test('a truncated backup is refused', async () => {
  await expect(pickBackup(services, validBytes.subarray(0, -1))).rejects.toThrow(DAMAGED_MESSAGE);
});

test('a refused file leaves no copy', async () => {
  await expect(pickBackup(services, strToU8('text'))).rejects.toThrow();
  expect(services.files.pickedFileNames.size).toBe(0);
});

test('a change to any byte is either refused with a reason or harmless', async () => {
  const readOutcome = async (bytes) => {
    const { animals, settings, photoFileNames, readPhoto } = await pickBackup(services, bytes);
    return JSON.stringify([animals, settings, await Promise.all(photoFileNames.map(readPhoto))]);
  };
  const outcomes = new Set();
  for (let index = 0; index < validBytes.length; index += 1) {
    const bytes = validBytes.slice();
    bytes[index] ^= 0x10;
    outcomes.add(await readOutcome(bytes).catch((error) => error.name));
  }
  expect(outcomes).toEqual(new Set(['UserFacingError', await readOutcome(validBytes)]));
});

test.each([
  ['a path outside the photo directory', (entries) => (entries['photos/../a.jpg'] = strToU8('x'))],
  ['a photo of no animal', (entries) => (entries['photos/b.jpg'] = strToU8('x'))],
  ['a missing record entry', (entries) => delete entries['animals/1.json']],
  ['records that are not JSON', (entries) => (entries['animals/1.json'] = strToU8('['))],
  ['records that are not a list', (entries) => (entries['animals/1.json'] = strToU8('{}'))],
  ['a manifest that is null', (entries) => (entries[MANIFEST_NAME] = strToU8('null'))],
  ['an entry over 32 MB', (entries) => (entries['photos/a.jpg'] = new Uint8Array(32 * 2 ** 20 + 1))],
])('an archive with %s is refused', async (_name, edit) => {
  await expect(pickBackup(services, editEntries(edit))).rejects.toThrow(DAMAGED_MESSAGE);
});

test.each([
  ['a null animal', (animals) => (animals[0] = null)],
  ['a repeated id', (animals) => (animals[2].id = animals[0].id)],
  ['a repeated active tag', (animals) => (animals[2].tag = animals[0].tag)],
  ['a photo path', (animals) => (animals[0].photoUri = '../settings.jpg')],
  ['an inherited name as the sex', (animals) => (animals[0].sex = 'constructor')],
  ['an impossible date', (animals) => (animals[0].birthDate = '2026-02-30')],
  ['a dam that is missing', (animals) => (animals[1].damId = 'gone')],
  ['a calf that is missing', (animals) => (animals[0].calvings[0].calfId = 'gone')],
  ['the treatment of another animal', (animals) => (animals[0].treatments[0].animalId = animals[1].id)],
  [
    'a clear date that contradicts its days',
    (animals) => (animals[0].treatments[0].meatClearDate = '2026-04-02'),
  ],
  ['an incomplete override', (animals) => animals[0].withdrawalOverrides.push({})],
])('records with %s are refused', async (_name, edit) => {
  await expect(pickBackup(services, editJson('animals/1.json', edit))).rejects.toThrow(DAMAGED_MESSAGE);
});

describe.each([
  ['animal', (animal) => animal],
  ['treatment', (animal) => animal.treatments[0]],
  ['calving', (animal) => animal.calvings[0]],
])('a stored %s', (_name, getRecord) => {
  test('is refused when any one field holds an object', async () => {
    for (const fieldName of Object.keys(getRecord(ANIMALS[0]))) {
      const bytes = editJson('animals/1.json', ([animal]) => (getRecord(animal)[fieldName] = {}));
      await expect(pickBackup(services, bytes)).rejects.toThrow(DAMAGED_MESSAGE);
    }
  });
});
