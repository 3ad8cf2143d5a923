import { UserFacingError } from '../../../domain/errors';
import { mapWithProgress, scaleProgress } from '../progress';

const PENDING_SETTINGS_KEY = 'settings/pending';
const SETTINGS_PENDING_MESSAGE =
  'Your herd was restored, but the phone is too full for its settings. Free some space and reopen Rimrock to finish.';

function areBytesEqual(first, second) {
  return first.length === second.length && first.every((byte, index) => byte === second[index]);
}

/**
 * The herd and the settings are separate stores. A restore journals its settings under a `restoreId`, and
 * commits that id with the herd, so the herd's commit decides for both.
 */
export function createRestore({ storage, photos, createId, herdStore, settingsStore, snapshots }) {
  /** Applies the journaled settings if their herd was committed, and discards them if it was not. */
  async function resolvePendingSettings() {
    const json = await storage.getItem(PENDING_SETTINGS_KEY);
    if (json === null) return;
    const { status, metadata } = await herdStore.loadHerd();
    if (status !== 'ready') return;
    const { restoreId, settings } = JSON.parse(json);
    if (metadata.restoreId === restoreId) await settingsStore.updateSettings(settings);
    await storage.removeItem(PENDING_SETTINGS_KEY);
  }

  /** An intact file is not rewritten, because an interruption would truncate a photo of the current herd. */
  async function writePhotos(backup, onProgress) {
    const existingFileNames = new Set(await photos.listFiles());
    async function writePhoto(fileName) {
      const bytes = await backup.readPhoto(fileName);
      const isIntact =
        existingFileNames.has(fileName) && areBytesEqual(await photos.readFile(fileName), bytes);
      if (!isIntact) await photos.writeFile(fileName, bytes);
    }
    await mapWithProgress(backup.photoFileNames, writePhoto, onProgress);
  }

  /** Replaces the herd and the settings with those of a `backup` from `readBackup`. */
  async function restoreBackup(backup, onProgress) {
    const photoShare = backup.photoFileNames.length > 0 ? 0.8 : 0;
    const snapshotEnd = (photoShare + 1) / 2;
    await writePhotos(backup, scaleProgress(onProgress, 0, photoShare));
    const storeState = await herdStore.loadHerd();
    await snapshots.takeSnapshot(storeState, 'restore', scaleProgress(onProgress, photoShare, snapshotEnd));

    const restoreId = createId();
    await storage.setItem(PENDING_SETTINGS_KEY, JSON.stringify({ restoreId, settings: backup.settings }));
    await herdStore.replaceHerd(backup.animals, {
      metadata: { restoreId, lastBackupAt: backup.lastBackupAt, loads: backup.loads },
      onProgress: scaleProgress(onProgress, snapshotEnd, 1),
    });
    try {
      await resolvePendingSettings();
    } catch (error) {
      throw new UserFacingError(SETTINGS_PENDING_MESSAGE, { cause: error });
    }
  }

  return { restoreBackup, resolvePendingSettings };
}
