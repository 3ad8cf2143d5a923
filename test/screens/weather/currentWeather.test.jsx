import { QueryClientProvider } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { SAMPLE_SETTINGS } from '../../../dev/sampleData/sampleSettings';
import { HOUR_MS } from '../../../src/constants/durations';
import { HttpReply } from '../../fakes/fakeNetwork';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { renderApp, restartApp, resumeApp } from '../../support/renderApp';
import { pressButton, pullToRefresh } from '../../support/userActions';

const MILES_CITY = { lat: 46.4083, lon: -105.8406 };

function openWeather(locationMode, { platform = createFakePlatform(), settings } = {}) {
  platform.location.setMode(locationMode);
  return renderApp({ platform, settings, tab: 'Weather' });
}

async function openWithBillingsForecast() {
  const { platform } = await openWeather('granted');
  await screen.findByText('Near Billings, MT');
  platform.clock.advanceTime(HOUR_MS);
  return platform;
}

test('the permission is requested only by the button', async () => {
  const { platform } = await openWeather('undetermined');
  await screen.findByText('Use my location');
  expect(platform.location.getMode()).toBe('undetermined');
  await pressButton('Use my location');
  expect(await screen.findByText('Near Billings, MT')).toBeOnTheScreen();
});

test('a denied permission leads to the phone settings', async () => {
  const { platform } = await openWeather('denied');
  await pressButton('Open phone settings');
  expect(platform.deviceEvents).toEqual(['systemSettingsOpened']);
});

test('a permission granted in the phone settings applies on return', async () => {
  const { platform } = await openWeather('denied');
  await screen.findByText('Location off — enable in Settings');
  platform.location.setMode('granted');
  await resumeApp();
  expect(await screen.findByText('Near Billings, MT')).toBeOnTheScreen();
});

test('a revoked permission hides the forecast on return', async () => {
  const platform = await openWithBillingsForecast();
  platform.location.setMode('denied');
  await resumeApp();
  await screen.findByText('Location off — enable in Settings');
  expect(screen.queryByText('Near Billings, MT')).toBeNull();
});

test('a missing GPS fix can be retried', async () => {
  const { platform } = await openWeather('noFix');
  await screen.findByText(/^No GPS fix/);
  platform.location.setMode('granted');
  await pressButton('Find me again');
  expect(await screen.findByText('Near Billings, MT')).toBeOnTheScreen();
});

test('a position outside coverage has its own message', async () => {
  const platform = createFakePlatform();
  platform.location.setCoordinates({ lat: 51.05, lon: -114.07 });
  await openWeather('granted', { platform });
  expect(await screen.findByText(/^You are outside the area/)).toBeOnTheScreen();
});

test('a moved phone shows the forecast of its new position', async () => {
  const platform = await openWithBillingsForecast();
  platform.location.setCoordinates(MILES_CITY);
  await resumeApp();
  expect(await screen.findByText('Near Miles City, MT')).toBeOnTheScreen();
});

test('a moved phone does not keep its previous forecast in memory', async () => {
  const platform = await openWithBillingsForecast();
  const queryCache = screen.UNSAFE_getByType(QueryClientProvider).props.client.getQueryCache();
  const countBillingsQueries = () =>
    queryCache.getAll().filter((query) => query.queryHash.includes('45.78,-108.5')).length;
  expect(countBillingsQueries()).toBeGreaterThan(0);
  platform.location.setCoordinates(MILES_CITY);
  await resumeApp();
  await screen.findByText('Near Miles City, MT');
  expect(countBillingsQueries()).toBe(0);
});

test('offline in the same spot, the stored forecast is the current one', async () => {
  const platform = await openWithBillingsForecast();
  act(() => platform.network.setOnline(false));
  await restartApp(platform, { tab: 'Weather' });
  await pressButton('Full forecast');
  expect(await screen.findByText('Current location · Yellowstone County')).toBeOnTheScreen();
});

test('offline after a move, the stored forecast is labelled as the last known one', async () => {
  const platform = await openWithBillingsForecast();
  act(() => platform.network.setOnline(false));
  platform.location.setCoordinates(MILES_CITY);
  await restartApp(platform, { tab: 'Weather' });
  expect(await screen.findByText('No signal to get a forecast for this spot.')).toBeOnTheScreen();
  expect(await screen.findByText('Last known location')).toBeOnTheScreen();
});

test('a refused ranch request leaves the current location working', async () => {
  const platform = createFakePlatform();
  platform.network.addEndpoint({
    source: 'weather',
    pattern: /points\/45\.78,-110/,
    respond: () => new HttpReply(403),
  });
  await openWeather('granted', { platform, settings: SAMPLE_SETTINGS });
  expect(await screen.findByRole('button', { name: 'Retry Ranch forecast' })).toBeOnTheScreen();
  expect(await screen.findByText('Near Billings, MT')).toBeOnTheScreen();
});

test('after a move and a lost fix, the last known location is the newer one', async () => {
  const platform = await openWithBillingsForecast();
  platform.location.setCoordinates(MILES_CITY);
  await resumeApp();
  await screen.findByText('Near Miles City, MT');
  platform.location.setMode('noFix');
  await pullToRefresh();
  await screen.findByText(/^No GPS fix/);
  expect(await screen.findByText('Near Miles City, MT')).toBeOnTheScreen();
});
