import { listPhotoFileNames } from '../../../domain/herd/photoNames';
import { mapWithProgress } from '../progress';

/** The only code that deletes an animal's photo. A form's unsaved photo is in the cache, out of its reach. */
export function createPhotoCleanup({ photos, herdStore, snapshots }) {
  let previousFileNames = null;

  // Runs in the store's queue, because a save writes its photo there just before it commits.
  async function deleteUnreferencedFiles({ herd, isMissing }, snapshotFileNames) {
    if (!herd || isMissing) return;
    const fileNames = new Set([...[...herd.values()].flatMap(listPhotoFileNames), ...snapshotFileNames]);
    // Listing the directory is slow, so it is done only when a reference has gone.
    if (!previousFileNames || [...previousFileNames].some((fileName) => !fileNames.has(fileName))) {
      const unreferencedNames = (await photos.listFiles()).filter((fileName) => !fileNames.has(fileName));
      await mapWithProgress(unreferencedNames, (fileName) => photos.removeFile(fileName));
    }
    previousFileNames = fileNames;
  }

  return {
    /** Deletes nothing unless the herd and every snapshot can be read, since any of them may hold a reference. */
    async deleteUnusedPhotos() {
      const manifests = (await snapshots.listSnapshots()).map(({ manifest }) => manifest);
      if (manifests.includes(null)) return;
      const snapshotFileNames = manifests.flatMap(({ photoFileNames }) => photoFileNames);
      await herdStore.runExclusive((storeState) => deleteUnreferencedFiles(storeState, snapshotFileNames));
    },
    /** Makes the next cleanup list the directory, as it must after files were written without a commit. */
    requireFullScan() {
      previousFileNames = null;
    },
  };
}
