// The entries of a backup or snapshot archive. See docs/backup.md.
export const FORMAT_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'rimrock-backup.json';
export const ANIMAL_DIRECTORY = 'animals/';
export const PHOTO_DIRECTORY = 'photos/';

export function getAnimalEntryName(batchIndex) {
  return `${ANIMAL_DIRECTORY}${batchIndex + 1}.json`;
}
