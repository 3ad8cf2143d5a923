import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildAnimal } from '../../fixtures/herdFixtures';
import { listStoredAnimals, openAnimal, renderHerd, startAnimal } from '../../support/herdActions';
import { restartApp } from '../../support/renderApp';
import { enterText, pressButton, pressDialogButton, selectOption } from '../../support/userActions';

async function editPhotographedAnimal() {
  const app = await renderHerd([buildAnimal({ photoUri: 'old.jpg', treatments: [{}] })], {
    prepare: ({ photos }) => photos.writeFile('old.jpg', new Uint8Array(1)),
  });
  await openAnimal('A12');
  await pressButton('Edit');
  return app;
}

test('a failed save says so and keeps the form, which then saves', async () => {
  const { platform, services } = await renderHerd([]);
  await startAnimal('A12');
  await pressButton('Camera');
  platform.storage.failWritesAfter(0);
  await pressButton('Save');
  expect(await screen.findByText(/^Could not save/)).toBeVisible();

  platform.storage.failWritesAfter(Infinity);
  await pressButton('Save');
  await screen.findByLabelText('Photo of A12');
  expect(listStoredAnimals(services)).toMatchObject([{ tag: 'A12' }]);
});

test('a double tap saves once', async () => {
  const { platform } = await renderHerd([]);
  await startAnimal('A12');
  const setItem = jest.spyOn(platform.storage, 'setItem');
  const saveButton = screen.getByRole('button', { name: 'Save' });
  await act(async () => [saveButton, saveButton].forEach((button) => fireEvent.press(button)));
  await screen.findByText('All 1');
  expect(setItem.mock.calls.filter(([key]) => key.includes('/shard/'))).toHaveLength(1);
  expect(platform.deviceEvents).toEqual(['successHaptic']);
});

test('"Save and add another" keeps only the sex and breed', async () => {
  const { services } = await renderHerd([buildAnimal({ tag: '14' })]);
  await startAnimal('S1', 'Steer');
  await pressButton('Hereford');
  await selectOption('Dam', /^14/);
  await pressButton('Save and add another');
  await screen.findByText(/^S1 added/);
  await enterText('Tag', 'S2');
  await pressButton('Save');
  await screen.findByText('All 3');
  expect(listStoredAnimals(services).slice(1)).toMatchObject([
    { tag: 'S1', sex: 'steer', breed: 'Hereford', damId: 'id-14' },
    { tag: 'S2', sex: 'steer', breed: 'Hereford', damId: null },
  ]);
});

test('Cancel keeps the old photo and leaves no file of the new ones', async () => {
  const { platform, services } = await editPhotographedAnimal();
  await pressButton('Camera');
  await pressButton('Library');
  await pressButton('Cancel');
  await pressDialogButton('Discard');
  expect(listStoredAnimals(services)[0].photoUri).toBe('old.jpg');
  expect(await platform.photos.listFiles()).toEqual(['old.jpg']);
  expect(platform.photos.pickedUris.size).toBe(0);
});

test('a removed photo leaves the record on save', async () => {
  const { services } = await editPhotographedAnimal();
  await pressButton('Remove photo');
  await pressButton('Save');
  await screen.findByText('History');
  expect(listStoredAnimals(services)[0].photoUri).toBeNull();
});

test('a denied camera explains itself and links to the phone’s settings', async () => {
  const { platform } = await renderHerd([]);
  platform.photos.setPickerMode('denied');
  await pressButton('Add animal');
  await pressButton('Camera');
  expect(await screen.findByText('Rimrock is not allowed to use the camera')).toBeVisible();
  await pressButton('Open phone settings');
  expect(platform.deviceEvents).toContain('systemSettingsOpened');
});

test('the draft and its photo survive the app closing while the camera is open', async () => {
  const { platform } = await renderHerd([]);
  platform.photos.setPickerMode('appClosed');
  await startAnimal('A12');
  await pressButton('Camera');

  const { services } = await restartApp(platform, { tab: 'Herd' });
  await screen.findByLabelText('Animal photo');
  await pressButton('Save');
  expect(await screen.findByLabelText('Photo of A12')).toBeVisible();
  expect(services.herdStore.getSnapshot().metadata.animalDraft).toBeNull();
});

test('deleting counts the records that go, then returns to the list', async () => {
  await editPhotographedAnimal();
  await pressButton('Delete animal');
  expect(screen.getByText(/its photo, 1 treatment and 0 calvings/)).toBeVisible();
  await pressButton('Delete for good');
  expect(await screen.findByText('No animals yet. Add your first.')).toBeVisible();
});

test('the delete step offers to mark the animal dead instead', async () => {
  const { services } = await editPhotographedAnimal();
  await pressButton('Delete animal');
  await pressButton('Mark dead');
  await pressButton('Save');
  await screen.findByText('Died');
  expect(listStoredAnimals(services)).toMatchObject([{ status: 'dead', statusDate: '2026-10-22' }]);
});
