import { useEffect } from 'react';
import { useObservable } from '../useObservable';
import { useServices } from '../useServices';

/**
 * Loads the herd on first use. Returns the snapshot of `services/herd/herdStore.js` with the store's
 * `commitChange`, `updateMetadata` and `loadHerd`. `herd` is null until `status` is 'ready'.
 *
 *     commitChange((herd, context) => addTreatments(herd, { animalIds, treatments }, context))
 */
export function useHerd() {
  const { herdStore } = useServices();
  const snapshot = useObservable(herdStore);
  const { loadHerd, commitChange, updateMetadata } = herdStore;

  useEffect(() => {
    if (snapshot.status === 'loading') loadHerd();
  }, [snapshot.status, loadHerd]);

  return { ...snapshot, loadHerd, commitChange, updateMetadata };
}
