import { useSyncExternalStore } from 'react';
import { getErrorMessage } from '../domain/errors';
import { useObservable } from './useObservable';
import { useServices } from './useServices';

/** Renders only when the setting `name` changes. Prefer it: the calculators save settings on each keystroke. */
export function useSetting(name) {
  const { settingsStore } = useServices();
  return useSyncExternalStore(settingsStore.subscribe, () => settingsStore.getSnapshot()[name]);
}

export function useSettings() {
  return useObservable(useServices().settingsStore);
}

/** Returns `updateSettings(changes)`, which shows a dialog on failure and resolves to whether it succeeded. */
export function useSettingsUpdate() {
  const { settingsStore, dialogs } = useServices();

  return async function updateSettings(changes) {
    try {
      await settingsStore.updateSettings(changes);
      return true;
    } catch (error) {
      dialogs.showMessageDialog({ title: 'Not saved', message: getErrorMessage(error) });
      return false;
    }
  };
}
