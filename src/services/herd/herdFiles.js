import pLimit from 'p-limit';
import { DAY_MS } from '../../constants/durations';
import { createBackupTransfers } from './backup/backupTransfers';
import { createPhotoCleanup } from './backup/photoCleanup';
import { createRestore } from './backup/restore';
import { createSnapshots } from './backup/snapshots';
import { createCsvTransfers } from './csv/csvTransfers';

/**
 * Backup, restore, snapshots, CSV import and export, and the deletion of unused photos. Operations and
 * maintenance share one queue, so that no photo is deleted while a backup reads it or a restore writes it.
 */
export function createHerdFiles(dependencies) {
  const { files, clock, config, herdStore, settingsStore } = dependencies;
  const runOperation = pLimit(1);
  let isMaintenanceQueued = false;
  let hasDeletedTemporaryFiles = false;

  async function buildManifestFields({ metadata, changedAt }) {
    if (!settingsStore.getSnapshot()) await settingsStore.loadSettings();
    return {
      appVersion: config.appVersion,
      createdAt: new Date(clock.now()).toISOString(),
      lastBackupAt: metadata.lastBackupAt ?? null,
      herdChangedAt: changedAt,
      loads: metadata.loads ?? [],
      settings: settingsStore.getSnapshot(),
    };
  }

  const snapshots = createSnapshots({ files, clock, buildManifestFields });
  const context = { ...dependencies, snapshots, buildManifestFields, runOperation };
  const photoCleanup = createPhotoCleanup(context);
  const restore = createRestore(context);

  /** Maintenance has no user to report to. A step that fails loses nothing, and the next change repeats it. */
  function runInBackground(task) {
    runOperation(task).catch(() => {});
  }

  function scheduleMaintenance() {
    if (!hasDeletedTemporaryFiles) {
      hasDeletedTemporaryFiles = true;
      runInBackground(() => files.deleteTemporaryFiles(clock.now() - DAY_MS));
    }
    const { herd, isMissing } = herdStore.getSnapshot();
    // A missing store can be restored only from its last snapshot, which those of a new herd would replace.
    if (isMissing) runInBackground(snapshots.retainNewestSnapshot);
    if (!herd || isMissing || isMaintenanceQueued) return;
    isMaintenanceQueued = true;
    runInBackground(() => {
      isMaintenanceQueued = false;
      return snapshots.takeDailySnapshotIfDue(herdStore.getSnapshot());
    });
    runInBackground(snapshots.deleteExpiredSnapshots);
    runInBackground(photoCleanup.deleteUnusedPhotos);
  }

  async function restoreBackup(backup, onProgress) {
    try {
      await runOperation(() => {
        photoCleanup.requireFullScan();
        return restore.restoreBackup(backup, onProgress);
      });
    } catch (error) {
      // Frees the space of the photos that were written for the failed restore.
      runInBackground(photoCleanup.deleteUnusedPhotos);
      throw error;
    }
  }

  // This reads one key, and loads the herd only after a restore was interrupted.
  runInBackground(restore.resolvePendingSettings);
  herdStore.subscribe(scheduleMaintenance);

  return {
    ...createBackupTransfers(context),
    ...createCsvTransfers(context),
    restoreBackup,
    listSnapshots: () => runOperation(snapshots.listSnapshots),
    readSnapshot: (fileName, onProgress) => runOperation(() => snapshots.readSnapshot(fileName, onProgress)),
  };
}
