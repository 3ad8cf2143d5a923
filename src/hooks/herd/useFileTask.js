import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useAction } from '../useAction';

const FAILURE_MESSAGE =
  'That did not work, and nothing was changed. Check that the phone has free space, then try again.';
const PROGRESS_STEP_COUNT = 50;

/**
 * `useAction` for long work. `runTask(label, task)` passes `task` an `onProgress` callback, and `progress` is
 * `{ label, fraction }` from its first call. The screen stays open meanwhile, so that a failure is seen.
 */
export function useFileTask() {
  const { runAction, isPending, errorMessage } = useAction(FAILURE_MESSAGE);
  const [progress, setProgress] = useState(null);
  usePreventRemove(progress !== null, () => {});

  function runTask(label, task) {
    let lastStep = null;
    function reportProgress(fraction) {
      const step = Math.floor(fraction * PROGRESS_STEP_COUNT);
      if (step !== lastStep) setProgress({ label, fraction });
      lastStep = step;
    }
    return runAction(() => task(reportProgress).finally(() => setProgress(null)));
  }

  return { runTask, progress, isPending, errorMessage };
}
