import { strToU8 } from 'fflate';
import { countRecords } from '../../../domain/herd/backup/backupStatus';
import { listPhotoFileNames } from '../../../domain/herd/photoNames';
import { createZipWriter } from '../../zip/zipWriter';
import { mapWithProgress, splitIntoBatches } from '../progress';
import { FORMAT_VERSION, getAnimalEntryName, MANIFEST_ENTRY_NAME, PHOTO_DIRECTORY } from './backupFormat';

const ANIMALS_PER_ENTRY = 25;

/**
 * Writes `animals` and the `manifestFields` through `appendBytes`, holding one entry in memory at a time.
 * With the `photos` service it adds the photo files that exist; without it the archive is a snapshot.
 */
export async function writeBackup(appendBytes, { animals, manifestFields, photos, onProgress }) {
  const photoFileNames = [...new Set(animals.flatMap(listPhotoFileNames))];
  const existingFileNames = new Set(photos ? await photos.listFiles() : []);
  const manifest = {
    formatVersion: FORMAT_VERSION,
    ...manifestFields,
    counts: countRecords(animals),
    photoFileNames,
  };

  const entries = [
    { name: MANIFEST_ENTRY_NAME, getBytes: () => strToU8(JSON.stringify(manifest)) },
    ...splitIntoBatches(animals, ANIMALS_PER_ENTRY).map((batch, index) => ({
      name: getAnimalEntryName(index),
      getBytes: () => strToU8(JSON.stringify(batch)),
    })),
    ...photoFileNames
      .filter((fileName) => existingFileNames.has(fileName))
      .map((fileName) => ({ name: PHOTO_DIRECTORY + fileName, getBytes: () => photos.readFile(fileName) })),
  ];

  const { addEntry, finishArchive } = createZipWriter(appendBytes);
  await mapWithProgress(entries, async ({ name, getBytes }) => addEntry(name, await getBytes()), onProgress);
  finishArchive();
}
