import { sort } from 'd3-array';
import { HOUR_MS } from '../../../constants/durations';
import { toDateString } from '../../../utils/dates';
import { readBackup, readBackupManifest } from './backupReader';
import { writeBackup } from './backupWriter';

const DIRECTORY_PATH = 'snapshots';
// The sequence number orders snapshots even when the phone's clock has been set back.
const FILE_NAME_PATTERN = /^(\d+)-(\d+)-(daily|import|restore)\.zip$/;
const DAILY_SNAPSHOT_COUNT = 5;
const OPERATION_SNAPSHOT_COUNT = 3;
const RETAINED_SNAPSHOT_COUNT = 3;

const isDaily = ({ reason }) => reason === 'daily';
const getPath = (fileName) => `${DIRECTORY_PATH}/${fileName}`;
// An empty file beside a snapshot marks it as retained. The database cannot: it is what gets lost.
const getMarkerName = (fileName) => `${fileName}.retained`;

function parseFileName(fileName) {
  const match = FILE_NAME_PATTERN.exec(fileName);
  return match && { fileName, sequence: Number(match[1]), time: Number(match[2]), reason: match[3] };
}

/** Of `snapshots`, newest first, keeps the last of each recent day and those before operations and losses. */
function listExpiredSnapshots(snapshots) {
  const dailySnapshots = snapshots.filter(isDaily);
  const dates = dailySnapshots.map(({ time }) => toDateString(time));
  const unexpiredSnapshots = [
    ...dailySnapshots
      .filter((_, index) => dates.indexOf(dates[index]) === index)
      .slice(0, DAILY_SNAPSHOT_COUNT),
    ...snapshots.filter((snapshot) => !isDaily(snapshot)).slice(0, OPERATION_SNAPSHOT_COUNT),
    ...snapshots.filter(({ isRetained }) => isRetained).slice(0, RETAINED_SNAPSHOT_COUNT),
  ];
  return snapshots.filter((snapshot) => !unexpiredSnapshots.includes(snapshot));
}

/**
 * Copies of the records and settings, kept as files so that they survive the loss of the database. A snapshot
 * is `{ fileName, time, reason, isRetained, manifest }`, and `manifest` is null when the file cannot be read.
 */
export function createSnapshots({ files, clock, buildManifestFields }) {
  const manifestsByFileName = new Map();

  async function readManifest(fileName) {
    try {
      if (!manifestsByFileName.has(fileName)) {
        manifestsByFileName.set(
          fileName,
          await readBackupManifest(await files.openDataFile(getPath(fileName))),
        );
      }
      return manifestsByFileName.get(fileName);
    } catch {
      return null;
    }
  }

  /** Resolves to all snapshots, newest first. */
  async function listSnapshots() {
    const fileNames = await files.listDataFiles(DIRECTORY_PATH);
    const entries = fileNames.map(parseFileName).filter(Boolean);
    return Promise.all(
      sort(entries, ({ sequence }) => -sequence).map(async (entry) => ({
        ...entry,
        isRetained: fileNames.includes(getMarkerName(entry.fileName)),
        manifest: await readManifest(entry.fileName),
      })),
    );
  }

  /** A missing, unreadable or empty store is skipped: its snapshot would displace the ones that can repair it. */
  async function takeSnapshot(storeState, reason, onProgress) {
    if (!storeState.herd?.size) return;
    const [newest] = await listSnapshots();
    const fileName = `${(newest?.sequence ?? 0) + 1}-${clock.now()}-${reason}.zip`;
    const manifestFields = await buildManifestFields(storeState);
    const animals = [...storeState.herd.values()];
    await files.writeDataFile(getPath(fileName), (appendBytes) =>
      writeBackup(appendBytes, { animals, manifestFields, onProgress }),
    );
  }

  /** Takes the day's snapshot when the herd has changed, and renews it at most once an hour. */
  async function takeDailySnapshotIfDue(storeState) {
    const newest = (await listSnapshots()).find(isDaily);
    const isUnchanged = newest?.manifest?.herdChangedAt === storeState.changedAt;
    const isRecent = newest?.manifest && Math.abs(clock.now() - newest.time) < HOUR_MS;
    if (!isUnchanged && !isRecent) await takeSnapshot(storeState, 'daily');
  }

  /** Exempts the newest readable snapshot from being replaced by later ones. */
  async function retainNewestSnapshot() {
    const newest = (await listSnapshots()).find(({ manifest }) => manifest);
    if (!newest || newest.isRetained) return;
    await files.writeDataFile(getPath(getMarkerName(newest.fileName)), () => {});
  }

  async function deleteExpiredSnapshots() {
    for (const { fileName, isRetained } of listExpiredSnapshots(await listSnapshots())) {
      await files.deleteDataFile(getPath(fileName));
      if (isRetained) await files.deleteDataFile(getPath(getMarkerName(fileName)));
      manifestsByFileName.delete(fileName);
    }
  }

  return {
    listSnapshots,
    takeSnapshot,
    takeDailySnapshotIfDue,
    retainNewestSnapshot,
    deleteExpiredSnapshots,
    readSnapshot: async (fileName, onProgress) =>
      readBackup(await files.openDataFile(getPath(fileName)), onProgress),
  };
}
