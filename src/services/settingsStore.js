import pLimit from 'p-limit';
import { DEFAULT_SETTINGS } from '../constants/defaultSettings';
import { UserFacingError } from '../domain/errors';
import { createObservable } from './observable';

const STORAGE_KEY = 'settings';
const CORRUPT_STORAGE_KEY = 'settings/corrupt';
const SCHEMA_VERSION = 1;

/** The snapshot is null until `loadSettings` resolves, and changes only after a write succeeds. */
export function createSettingsStore({ storage }) {
  const { getSnapshot, subscribe, setValue } = createObservable(null);
  const enqueue = pLimit(1);

  async function readRecord() {
    const json = await storage.getItem(STORAGE_KEY);
    try {
      return JSON.parse(json);
    } catch {
      // Corrupt settings must not block access to the herd. Their text is preserved under another key.
      await storage.setItem(CORRUPT_STORAGE_KEY, json);
      return null;
    }
  }

  async function loadSettings() {
    const record = await readRecord();
    if (record?.schemaVersion > SCHEMA_VERSION) {
      throw new UserFacingError('Your settings were saved by a newer Rimrock. Update the app to open them.');
    }
    setValue({ ...DEFAULT_SETTINGS, ...record?.settings });
  }

  function updateSettings(changes) {
    return enqueue(async () => {
      if (!getSnapshot()) await loadSettings();
      const settings = { ...getSnapshot(), ...changes };
      await storage.setItem(STORAGE_KEY, JSON.stringify({ schemaVersion: SCHEMA_VERSION, settings }));
      setValue(settings);
    });
  }

  return { getSnapshot, subscribe, loadSettings: () => enqueue(loadSettings), updateSettings };
}
