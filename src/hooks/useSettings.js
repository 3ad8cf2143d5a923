import { getErrorMessage } from '../domain/errors';
import { useObservable } from './useObservable';
import { useServices } from './useServices';

/** `updateSettings(changes)` shows a dialog when the write fails, and resolves to whether it succeeded. */
export function useSettings() {
  const { settingsStore, dialogs } = useServices();

  async function updateSettings(changes) {
    try {
      await settingsStore.updateSettings(changes);
      return true;
    } catch (error) {
      dialogs.showMessageDialog({ title: 'Not saved', message: getErrorMessage(error) });
      return false;
    }
  }

  return { settings: useObservable(settingsStore), updateSettings };
}
