import { useAction } from '../useAction';
import { useServices } from '../useServices';

/**
 * Commits one change function as a user action. `runCommit(createChange, input, onSaved)` calls `onSaved`
 * with the change once it is stored. A failure sets `errorMessage`, and a double tap commits once.
 */
export function useCommit() {
  const { herdStore, haptics } = useServices();
  const { runAction, isPending, errorMessage } = useAction();

  function runCommit(createChange, input, onSaved) {
    return runAction(async () => {
      try {
        const change = await herdStore.commitChange((herd, context) => createChange(herd, input, context));
        haptics.playSuccess();
        onSaved?.(change);
      } catch (error) {
        haptics.playWarning();
        throw error;
      }
    });
  }

  return { runCommit, isPending, errorMessage };
}
