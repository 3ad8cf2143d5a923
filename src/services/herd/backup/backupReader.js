// A backup is untrusted: no name, size or record in it is used before it has been checked.
import { sum } from 'd3-array';
import { strFromU8 } from 'fflate';
import { array, number, object, string, ValidationError } from 'yup';
import { UserFacingError } from '../../../domain/errors';
import { countRecords } from '../../../domain/herd/backup/backupStatus';
import {
  assertValidAnimal,
  assertValidHerd,
  assertValidLoad,
  InvalidRecordError,
  isTimestamp,
} from '../../../domain/herd/backup/recordValidation';
import { sanitizeSettings } from '../../../domain/herd/backup/restoredSettings';
import { listPhotoFileNames } from '../../../domain/herd/photoNames';
import { readZipDirectory, readZipEntry, startsWithZipEntry, ZipFormatError } from '../../zip/zipReader';
import { mapWithProgress, scaleProgress } from '../progress';
import {
  ANIMAL_DIRECTORY,
  FORMAT_VERSION,
  getAnimalEntryName,
  MANIFEST_ENTRY_NAME,
  PHOTO_DIRECTORY,
} from './backupFormat';

const MAX_ENTRY_BYTES = 32 * 2 ** 20;
// Just above what the herd store can hold.
const MAX_RECORD_BYTES = 128 * 2 ** 20;

const FOREIGN_MESSAGE =
  'That is not a Rimrock backup. Choose a file named like rimrock-backup-2026-10-22.zip.';
const NEWER_MESSAGE = 'That backup was made by a newer Rimrock. Update the app, then try again.';
const DAMAGED_MESSAGE = 'That backup is damaged or incomplete, so nothing was changed. Try another copy.';
const FORMAT_ERRORS = [ZipFormatError, InvalidRecordError, ValidationError, SyntaxError];

const manifestSchema = object({
  formatVersion: number().oneOf([FORMAT_VERSION]).required(),
  createdAt: string().test(isTimestamp),
  lastBackupAt: string()
    .nullable()
    .test((value) => value === null || isTimestamp(value)),
  settings: object().required(),
  loads: array().required(),
  counts: object({ animalCount: number().required() }).required(),
  photoFileNames: array().required(),
}).required();

function assertValid(isValid, message) {
  if (!isValid) throw new InvalidRecordError(message);
}

async function explainDamage(reading) {
  try {
    return await reading;
  } catch (error) {
    if (!FORMAT_ERRORS.some((errorClass) => error instanceof errorClass)) throw error;
    throw new UserFacingError(DAMAGED_MESSAGE, { cause: error });
  }
}

function readEntry(reader, entries, name) {
  assertValid(entries.has(name), `Entry "${name}" is missing`);
  assertValid(entries.get(name).size <= MAX_ENTRY_BYTES, `Entry "${name}" exceeds ${MAX_ENTRY_BYTES} bytes`);
  return readZipEntry(reader, entries.get(name));
}

async function readJsonEntry(reader, entries, name) {
  return JSON.parse(strFromU8(await readEntry(reader, entries, name)));
}

async function openArchive(reader) {
  if (!(await startsWithZipEntry(reader, MANIFEST_ENTRY_NAME))) throw new UserFacingError(FOREIGN_MESSAGE);
  const entries = await readZipDirectory(reader);
  const manifest = await readJsonEntry(reader, entries, MANIFEST_ENTRY_NAME);
  if (manifest?.formatVersion > FORMAT_VERSION) throw new UserFacingError(NEWER_MESSAGE);
  return { entries, manifest: manifestSchema.validateSync(manifest, { strict: true }) };
}

async function readAnimals(reader, entries, entryNames, onProgress) {
  const recordBytes = sum(entryNames, (name) => entries.get(name).size);
  assertValid(recordBytes <= MAX_RECORD_BYTES, `Records of ${recordBytes} bytes exceed ${MAX_RECORD_BYTES}`);

  async function readBatch(_name, index) {
    const batch = await readJsonEntry(reader, entries, getAnimalEntryName(index));
    assertValid(Array.isArray(batch), `Entry "${getAnimalEntryName(index)}" is not an array`);
    batch.forEach(assertValidAnimal);
    return batch;
  }

  const animals = (await mapWithProgress(entryNames, readBatch, onProgress)).flat();
  assertValidHerd(animals);
  return animals;
}

async function readContents(reader, onProgress) {
  const { entries, manifest } = await openArchive(reader);
  manifest.loads.forEach(assertValidLoad);
  const animalEntryNames = [...entries.keys()].filter((name) => name.startsWith(ANIMAL_DIRECTORY));
  const recordShare = animalEntryNames.length / entries.size;
  const animals = await readAnimals(
    reader,
    entries,
    animalEntryNames,
    scaleProgress(onProgress, 0, recordShare),
  );
  assertValid(
    animals.length === manifest.counts.animalCount,
    `Found ${animals.length} animals, not the stated count`,
  );

  const photoFileNames = [...new Set(animals.flatMap(listPhotoFileNames))].filter((fileName) =>
    entries.has(PHOTO_DIRECTORY + fileName),
  );
  const expectedEntryCount = 1 + animalEntryNames.length + photoFileNames.length;
  assertValid(entries.size === expectedEntryCount, 'The archive has an entry that no record refers to');

  const readPhoto = (fileName) => readEntry(reader, entries, PHOTO_DIRECTORY + fileName);
  // Only the size is kept, so that the photos are never all in memory.
  const verifyPhoto = async (fileName) => (await readPhoto(fileName)).length;
  await mapWithProgress(photoFileNames, verifyPhoto, scaleProgress(onProgress, recordShare, 1));

  return {
    createdAt: manifest.createdAt,
    lastBackupAt: manifest.lastBackupAt,
    settings: sanitizeSettings(manifest.settings),
    counts: countRecords(animals),
    loads: manifest.loads,
    animals,
    photoFileNames,
    readPhoto,
  };
}

/** Resolves to the manifest alone, without reading the records. */
export async function readBackupManifest(reader) {
  return (await explainDamage(openArchive(reader))).manifest;
}

/**
 * Verifies the whole archive, and resolves to `{ createdAt, lastBackupAt, settings, counts, loads,
 * animals, photoFileNames, readPhoto(fileName) }`. A damaged, foreign or newer file gives a UserFacingError.
 */
export function readBackup(reader, onProgress) {
  return explainDamage(readContents(reader, onProgress));
}
