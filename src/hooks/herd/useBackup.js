import { useEffect, useState } from 'react';
import { formatCount } from '../../utils/formatNumbers';
import { useServices } from '../useServices';
import { useFileTask } from './useFileTask';

// Neither platform's share sheet reports whether the user saved the file or cancelled.
const SAVED_DIALOG = {
  title: 'Did you save the backup?',
  message: 'It only protects you once it is somewhere other than this phone.',
  confirmLabel: 'Yes, saved',
  cancelLabel: 'Not yet',
};

function buildReplaceDialog(animalCount) {
  return {
    title: 'Replace your herd?',
    message: `${formatCount(animalCount, 'animal')} and your settings will be replaced. A snapshot of them is kept, so you can go back.`,
    confirmLabel: 'Replace',
    isDestructive: true,
  };
}

/** The actions of the backup screen. `candidate` is a verified backup or snapshot that awaits its restore. */
export function useBackup(herd) {
  const { herdFiles, dialogs, haptics } = useServices();
  const task = useFileTask();
  const [candidate, setCandidate] = useState(null);
  const [successMessage, setSuccessMessage] = useState(null);

  useEffect(
    () => () => {
      candidate?.release?.();
    },
    [candidate],
  );

  function runTask(label, run) {
    setSuccessMessage(null);
    return task.runTask(label, run);
  }

  function reportSuccess(message) {
    haptics.playSuccess();
    setSuccessMessage(message);
  }

  function shareBackup() {
    return runTask('Making your backup', async (onProgress) => {
      const createdAt = await herdFiles.shareBackup(onProgress);
      if (!(await dialogs.showConfirmDialog(SAVED_DIALOG))) return;
      await herdFiles.recordBackup(createdAt);
      reportSuccess('Backup saved.');
    });
  }

  function pickBackup() {
    return runTask('Checking the backup', async (onProgress) => {
      const backup = await herdFiles.pickBackup(onProgress);
      setCandidate(backup && { ...backup, kind: 'Backup' });
    });
  }

  function openSnapshot({ fileName }) {
    return runTask('Checking the snapshot', async (onProgress) => {
      setCandidate({ ...(await herdFiles.readSnapshot(fileName, onProgress)), kind: 'Snapshot' });
    });
  }

  function restoreCandidate() {
    return runTask('Restoring your herd', async (onProgress) => {
      if (herd?.size > 0 && !(await dialogs.showConfirmDialog(buildReplaceDialog(herd.size)))) return;
      await herdFiles.restoreBackup(candidate, onProgress);
      setCandidate(null);
      reportSuccess(`Restored ${formatCount(candidate.counts.animalCount, 'animal')}.`);
    });
  }

  return {
    task,
    candidate,
    successMessage,
    shareBackup,
    pickBackup,
    openSnapshot,
    restoreCandidate,
    discardCandidate: () => setCandidate(null),
  };
}
