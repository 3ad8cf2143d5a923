import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../fakes/fakePlatform';
import { buildAnimal } from '../fixtures/herdFixtures';
import {
  listStoredAnimals,
  openAnimal,
  renderHerd,
  startAnimal,
  startTreatment,
} from '../support/herdActions';
import { renderApp, restartApp, resumeApp } from '../support/renderApp';
import { enterText, goBack, pickDate, pressButton } from '../support/userActions';

test('check 1: an empty herd shows its message and the add button', async () => {
  await renderApp({ tab: 'Herd' });
  expect(await screen.findByText('No animals yet. Add your first.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add animal' })).toBeVisible();
});

test('check 2: an added animal has its row and thumbnail after a restart', async () => {
  const { platform } = await renderApp({ tab: 'Herd' });
  await startAnimal('A12', 'Heifer');
  await pressButton('Angus');
  await pickDate('Date of birth', '2025-03-09');
  await pressButton('Camera');
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: 'A12, Angus heifer · 19 mo' })).toBeVisible();

  await restartApp(platform, { tab: 'Herd' });
  expect(await screen.findByRole('button', { name: 'A12, Angus heifer · 19 mo' })).toBeVisible();
  const thumbnailName = (await platform.photos.listFiles()).find((name) => name.endsWith('.thumb.jpg'));
  expect(screen.getByLabelText('Photo of A12')).toHaveProp('source', {
    uri: platform.photos.getFileUri(thumbnailName),
  });
});

test('check 3: a duplicate tag blocks the save', async () => {
  const { services } = await renderHerd([buildAnimal({ tag: 'A12' })]);
  await startAnimal('A12');
  await pressButton('Save');
  expect(await screen.findByText('Tag already in use')).toBeVisible();
  expect(listStoredAnimals(services)).toHaveLength(1);
});

test('check 4: the withdrawal badge appears with a treatment and goes after its clear date', async () => {
  const { platform } = await renderHerd([buildAnimal({ tag: 'A12' })]);
  await openAnimal('A12');
  await startTreatment('28');
  expect(screen.getByText('Meat clear date: Nov 19, 2026')).toBeVisible();
  await pressButton('Save');
  await screen.findByText('Do not sell through Nov 19');
  await goBack();
  expect(await screen.findByText('Meat withdrawal')).toBeVisible();

  platform.clock.setTime('2026-11-20T08:00:00-07:00');
  await resumeApp();
  expect(screen.queryByText('Meat withdrawal')).toBeNull();
});

test('check 10: no request carries herd data', async () => {
  const platform = createFakePlatform();
  const platformFetch = jest.spyOn(platform, 'fetch');
  const globalFetch = jest.spyOn(global, 'fetch').mockRejectedValue(new Error('Unexpected global fetch'));
  await renderApp({ platform, tab: 'Herd' });
  await startAnimal('PRIVATE1');
  await pressButton('Save');
  await openAnimal('PRIVATE1');
  await pressButton('Edit');
  await enterText('Notes', 'Private note');
  await pressButton('Save');
  await screen.findByText('Private note');
  await restartApp(platform);

  const requests = platformFetch.mock.calls.map(([input, options]) => new Request(input, options));
  const requestTexts = await Promise.all(
    requests.map(async (request) => [request.url, ...request.headers, await request.text()].join(' ')),
  );
  expect(requestTexts.length).toBeGreaterThan(0);
  expect(requestTexts.join('\n')).not.toMatch(/private/i);
  expect(globalFetch).not.toHaveBeenCalled();
});
