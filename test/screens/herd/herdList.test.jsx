import { act, screen } from '@testing-library/react-native';
import { createHerdStore } from '../../../src/services/herd/herdStore';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { buildAnimal, generateAnimals } from '../../fixtures/herdFixtures';
import { renderHerd } from '../../support/herdActions';
import { renderApp } from '../../support/renderApp';
import { enterText, pressButton, pressControl } from '../../support/userActions';

const ANIMALS = [
  buildAnimal({ tag: '112' }),
  buildAnimal({ tag: '12', treatments: [{ meatWithdrawalDays: 1 }] }),
  buildAnimal({ tag: '7', status: 'sold', statusDate: '2026-10-01' }),
];
const listRowTags = () =>
  screen.queryAllByLabelText(/^\d+, /).map((row) => row.props.accessibilityLabel.split(',')[0]);

async function createStoredPlatform(animals) {
  const platform = createFakePlatform();
  await createHerdStore(platform).replaceHerd(animals);
  return platform;
}

test('the withdrawal filter shows its count and its animals', async () => {
  await renderHerd(ANIMALS);
  await pressControl('checkbox', 'In withdrawal 1');
  expect(listRowTags()).toEqual(['12']);
});

test('a search for a sold animal offers the record that the filter hides', async () => {
  await renderHerd(ANIMALS);
  await enterText('Search tag or breed', '7');
  expect(screen.getByText('No match for “7”')).toBeVisible();
  await pressButton('Show 1 record');
  expect(listRowTags()).toEqual(['7']);
});

test('the badge goes at midnight while the list stays open', async () => {
  const platform = createFakePlatform({ now: '2026-10-22T23:59:59.900-06:00' });
  await renderHerd(ANIMALS, { platform });
  await screen.findByText('Meat withdrawal');
  await act(async () => platform.clock.advanceTime(100));
  await screen.findByText('In withdrawal 0');
  expect(screen.queryByText('Meat withdrawal')).toBeNull();
});

test('a large herd renders only its first rows', async () => {
  await renderHerd(generateAnimals(5000, { eventsPerAnimal: 0 }));
  await screen.findByText('All 5,000');
  expect(listRowTags().length).toBeLessThanOrEqual(30);
});

test('Markets opens while the herd’s storage has not answered', async () => {
  const platform = await createStoredPlatform(ANIMALS);
  const { getItem } = platform.storage;
  platform.storage.getItem = (key) => (key.startsWith('herd/') ? new Promise(() => {}) : getItem(key));
  await renderApp({ platform });
  expect(screen.getByLabelText('Markets tab')).toBeVisible();
});

test('an unreadable herd shows an error, and Retry opens it once it can be read', async () => {
  const platform = await createStoredPlatform(ANIMALS);
  const { entries } = platform.storage;
  const [shardKey, shardJson] = [...entries].find(([key]) => key.includes('/shard/'));
  entries.set(shardKey, 'damaged');
  await renderApp({ platform, tab: 'Herd' });
  expect(await screen.findByText('Your herd records could not be read')).toBeVisible();

  entries.set(shardKey, shardJson);
  await pressButton('Retry');
  expect(await screen.findByText('All 2')).toBeVisible();
});
