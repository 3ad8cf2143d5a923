import { act, screen } from '@testing-library/react-native';
import { DAY_MS } from '../../../src/constants/durations';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { buildAnimal } from '../../fixtures/herdFixtures';
import { createBackupBytes, saveAnimals, startServices } from '../../support/herdFileActions';
import { renderApp } from '../../support/renderApp';
import { openTab, pressButton, pressDialogButton } from '../../support/userActions';

async function createPlatformWithHerd() {
  const platform = createFakePlatform();
  await saveAnimals(await startServices(platform), [buildAnimal({ tag: 'A12' })]);
  return platform;
}

async function openBackupScreen(platform) {
  const context = await renderApp({ platform });
  await pressButton('Settings');
  await pressButton(/Back up or restore/);
  return context;
}

async function previewOtherBackup() {
  const context = await openBackupScreen(await createPlatformWithHerd());
  const animals = [buildAnimal({ tag: 'B1', treatments: [{}] }), buildAnimal({ tag: 'B2' })];
  context.platform.files.setPickedFile('backup.zip', await createBackupBytes(animals));
  await pressButton(/Restore from a backup file/);
  await screen.findByText('This replaces your whole herd and your settings.');
  return context;
}

const listTags = ({ herdStore }) => [...herdStore.getSnapshot().herd.values()].map(({ tag }) => tag);

describe('a backup', () => {
  test('counts once the user says that it was saved', async () => {
    const { platform } = await openBackupScreen(await createPlatformWithHerd());
    await pressButton('Back up now');
    await pressDialogButton('Yes, saved');
    expect(await screen.findByText('Today')).toBeOnTheScreen();
    expect(platform.files.sharedFiles[0].fileName).toBe('rimrock-backup-2026-10-22.zip');
  });

  test('does not count when it was not saved', async () => {
    await openBackupScreen(await createPlatformWithHerd());
    await pressButton('Back up now');
    await pressDialogButton('Not yet');
    expect(screen.getByText('None yet')).toBeOnTheScreen();
  });

  test('shows its progress', async () => {
    await openBackupScreen(await createPlatformWithHerd());
    await pressButton('Back up now');
    expect(await screen.findByRole('progressbar', { name: 'Making your backup' })).toBeOnTheScreen();
  });

  test('is asked for on the herd list after 30 days, until one is saved', async () => {
    const platform = await createPlatformWithHerd();
    platform.clock.advanceTime(30 * DAY_MS);
    await renderApp({ platform, tab: 'Herd' });
    await pressButton(/Time for a backup/);
    await pressButton('Back up now');
    await pressDialogButton('Yes, saved');
    await screen.findByText('Backup saved.');
    expect(screen.queryByText('Time for a backup', { includeHiddenElements: true })).toBeNull();
  });
});

describe('a restore', () => {
  test('replaces the herd after the preview and a confirmation', async () => {
    const { services } = await previewOtherBackup();
    await pressButton('Restore');
    await pressDialogButton('Replace');
    expect(await screen.findByText('Restored 2 animals.')).toBeOnTheScreen();
    expect(listTags(services)).toEqual(['B1', 'B2']);
  });

  test('changes nothing when it is declined', async () => {
    const { services } = await previewOtherBackup();
    await pressButton('Restore');
    await pressDialogButton('Cancel');
    expect(listTags(services)).toEqual(['A12']);
  });

  test('deletes the picked copy when the preview is cancelled', async () => {
    const { platform } = await previewOtherBackup();
    await pressButton('Cancel');
    expect(platform.files.pickedFileNames.size).toBe(0);
  });

  test('that fails says so and can be repeated', async () => {
    const { platform } = await previewOtherBackup();
    platform.storage.failWritesAfter(2);
    await pressButton('Restore');
    await pressDialogButton('Replace');
    await screen.findByText(/nothing was changed/);

    platform.storage.failWritesAfter(Infinity);
    await pressButton('Restore');
    await pressDialogButton('Replace');
    expect(await screen.findByText('Restored 2 animals.')).toBeOnTheScreen();
  });

  test('refuses a foreign file with the reason', async () => {
    const { platform } = await openBackupScreen();
    platform.files.setPickedFile('cows.csv', 'Tag,Sex');
    await pressButton('Choose a backup file');
    expect(await screen.findByText(/not a Rimrock backup/)).toBeOnTheScreen();
  });

  test('is undone from the snapshot list', async () => {
    const { services } = await previewOtherBackup();
    await pressButton('Restore');
    await pressDialogButton('Replace');
    await pressButton(/Before a restore/);
    await pressButton('Restore');
    await pressDialogButton('Replace');
    await screen.findByText('Restored 1 animal.');
    expect(listTags(services)).toEqual(['A12']);
  });
});

describe('the newest snapshot', () => {
  test.each([
    ['missing', (entries) => entries.clear()],
    ['unreadable', (entries) => entries.set('herd/manifest', '{')],
  ])('recovers a store that is %s', async (_name, damageStore) => {
    const platform = await createPlatformWithHerd();
    damageStore(platform.storage.entries);
    await renderApp({ platform, tab: 'Herd' });
    await pressButton('Restore snapshot');
    await pressDialogButton('Restore');
    expect(await screen.findByRole('button', { name: /^A12,/ })).toBeOnTheScreen();
  });

  test('is not offered for a herd that the user emptied', async () => {
    const { services } = await renderApp({ platform: await createPlatformWithHerd() });
    await services.herdStore.commitChange(() => ({ removedIds: ['id-A12'] }));
    await openTab('Herd');
    await screen.findByText('No animals yet. Add your first.');
    await act(() => services.herdFiles.listSnapshots());
    expect(screen.queryByText('Your herd can be recovered')).toBeNull();
  });
});
