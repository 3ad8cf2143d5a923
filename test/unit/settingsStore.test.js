import { DEFAULT_SETTINGS } from '../../src/constants/defaultSettings';
import { createSettingsStore } from '../../src/services/settingsStore';
import { createFakeStorage } from '../fakes/fakeStorage';

async function openStore(storage) {
  const store = createSettingsStore({ storage });
  await store.loadSettings();
  return store;
}

test('stores both of two concurrent updates', async () => {
  const storage = createFakeStorage();
  const store = await openStore(storage);
  await Promise.all([store.updateSettings({ units: 'C' }), store.updateSettings({ county: '30067' })]);
  expect((await openStore(storage)).getSnapshot()).toMatchObject({ units: 'C', county: '30067' });
});

test('keeps the snapshot when a write fails', async () => {
  const storage = createFakeStorage();
  const store = await openStore(storage);
  storage.failWritesAfter(0);
  await expect(store.updateSettings({ units: 'C' })).rejects.toThrow();
  expect(store.getSnapshot()).toEqual(DEFAULT_SETTINGS);
});

test('preserves corrupt settings under another key', async () => {
  const storage = createFakeStorage([['settings', '{"schemaVers']]);
  await (await openStore(storage)).updateSettings({ units: 'C' });
  expect(storage.entries.get('settings/corrupt')).toBe('{"schemaVers');
});

test('does not overwrite settings of a newer schemaVersion', async () => {
  const json = JSON.stringify({ schemaVersion: 2, settings: {} });
  const storage = createFakeStorage([['settings', json]]);
  await expect(createSettingsStore({ storage }).updateSettings({ units: 'C' })).rejects.toThrow(
    /newer Rimrock/,
  );
  expect(storage.entries.get('settings')).toBe(json);
});
