import { UserFacingError } from '../../../domain/errors';
import { toDateString } from '../../../utils/dates';
import { ZipCapacityError } from '../../zip/zipWriter';
import { readBackup } from './backupReader';
import { writeBackup } from './backupWriter';

const TOO_LARGE_MESSAGE =
  'Your photos are too large for one backup, which holds 4 GB. Remove some, then try again.';

export function createBackupTransfers({ files, photos, herdStore, buildManifestFields, runOperation }) {
  async function writeAndShareBackup(onProgress) {
    const storeState = await herdStore.loadHerd();
    if (!storeState.herd)
      throw new UserFacingError('Your herd records could not be read, so no backup was made.');
    const fields = await buildManifestFields(storeState);
    const contents = {
      animals: [...storeState.herd.values()],
      manifestFields: { ...fields, lastBackupAt: fields.createdAt },
      photos,
      onProgress,
    };
    await files.shareFile({
      fileName: `rimrock-backup-${toDateString(Date.parse(fields.createdAt))}.zip`,
      mimeType: 'application/zip',
      writeContent: (appendBytes) => writeBackup(appendBytes, contents),
    });
    return fields.createdAt;
  }

  /** Resolves to the backup's timestamp once the share sheet closes, whether or not the user saved the file. */
  async function shareBackup(onProgress) {
    try {
      return await runOperation(() => writeAndShareBackup(onProgress));
    } catch (error) {
      throw error instanceof ZipCapacityError
        ? new UserFacingError(TOO_LARGE_MESSAGE, { cause: error })
        : error;
    }
  }

  /** Resolves to the result of `readBackup` with `release()`, or to null when the user cancels. */
  async function pickBackup(onProgress) {
    const file = await files.pickFile();
    if (!file) return null;
    try {
      // The release is queued, so that it cannot delete the file under a restore that is still reading it.
      const release = () => runOperation(file.release).catch(() => {});
      return { ...(await readBackup(file, onProgress)), release };
    } catch (error) {
      file.release();
      throw error;
    }
  }

  return {
    shareBackup,
    pickBackup,
    recordBackup: (lastBackupAt) => herdStore.updateMetadata({ lastBackupAt }),
  };
}
