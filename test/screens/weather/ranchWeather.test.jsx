import { act, screen } from '@testing-library/react-native';
import { SAMPLE_SETTINGS } from '../../../dev/sampleData/sampleSettings';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { buildAlertsResponse, buildForecastResponse, buildGridResponse } from '../../fixtures/nwsResponses';
import { renderApp, restartApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const GRID = buildGridResponse({
  start: '2026-10-22T09:00:00-06:00',
  tempF: [
    [12, 18],
    [120, 5],
  ],
  windMph: [[132, 17]],
  gustMph: [[132, 31]],
  windDirectionDeg: [[132, 315]],
  precipPct: [
    [15, 80],
    [117, 10],
  ],
  precipIn: [
    [15, 0.38],
    [117, 0],
  ],
  snowIn: [
    [15, 5],
    [117, 0],
  ],
  conditions: [[132, [{ coverage: 'likely', weather: 'snow' }]]],
});
const FORECAST = buildForecastResponse({
  periods: [
    {},
    { name: 'Saturday', startTime: '2026-10-24T06:00:00-06:00', endTime: '2026-10-24T18:00:00-06:00' },
  ],
});

function createStormPlatform() {
  const platform = createFakePlatform();
  const { addEndpoint } = platform.network;
  addEndpoint({ source: 'weather', pattern: /gridpoints/, respond: () => GRID });
  addEndpoint({ source: 'weatherText', pattern: /gridpoints.*forecast$/, respond: () => FORECAST });
  addEndpoint({
    source: 'weatherAlerts',
    pattern: /alerts\/active/,
    respond: () => buildAlertsResponse([{}]),
  });
  return platform;
}

function openWeather({ platform = createStormPlatform(), settings } = {}) {
  return renderApp({ platform, settings: { ...SAMPLE_SETTINGS, ...settings }, tab: 'Weather' });
}

/** Loads the storm, then starts the app again at `time` without a connection. */
async function reopenOffline(time) {
  const { platform } = await openWeather();
  for (const text of ['18°F', 'Today', /^Winter Storm Warning/]) await screen.findByText(text);
  act(() => platform.network.setOnline(false));
  platform.clock.setTime(time);
  await restartApp(platform, { tab: 'Weather' });
}

test('the ranch shows its conditions, with the wind chill in gusts', async () => {
  await openWeather();
  expect(await screen.findByText('Snow likely · feels like −2°')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wind: NW 17 mph')).toBeOnTheScreen();
  expect(screen.getByLabelText('Gusts: 31 mph')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wind chill in gusts: −2°')).toBeOnTheScreen();
});

test('the ranch shows its outlook, chart and calf cold risk', async () => {
  await openWeather();
  expect(await screen.findByLabelText('Thursday: 80% chance, 0.38 in, 5.0 in of snow')).toBeOnTheScreen();
  expect(screen.getByLabelText('Temperature from 5° to 18°. Wind chill from −19° to −2°.')).toBeOnTheScreen();
  expect(screen.getByText('Extreme')).toBeOnTheScreen();
});

test('°C applies to the conditions and to the text of a period', async () => {
  await openWeather({ settings: { units: 'C' } });
  await pressButton('Today: Sunny, high 15°');
  expect(screen.getByText('Sunny, with a high near 15°C.')).toBeOnTheScreen();
  expect(await screen.findByText('−8°C')).toBeOnTheScreen();
});

test('an alert opens its full text', async () => {
  await openWeather();
  await pressButton('Winter Storm Warning until Fri 6 AM');
  expect(await screen.findByText('Heavy snow.')).toBeOnTheScreen();
});

test('a failed alert check does not read as no alerts', async () => {
  const platform = createStormPlatform();
  platform.network.setMode('weatherAlerts', 'refusing');
  await openWeather({ platform });
  expect(await screen.findByText('Could not check for weather alerts')).toBeOnTheScreen();
  expect(screen.queryByText(/No weather alerts/)).toBeNull();
});

test('an unreadable grid leaves the alerts and the periods', async () => {
  const platform = createStormPlatform();
  platform.network.addEndpoint({ source: 'weather', pattern: /gridpoints.*\d$/, respond: () => ({}) });
  await openWeather({ platform });
  expect(await screen.findByText('Source unavailable')).toBeOnTheScreen();
  expect(await screen.findByText('Today')).toBeOnTheScreen();
  expect(await screen.findByText(/^Winter Storm Warning/)).toBeOnTheScreen();
});

test('offline, the stored forecast shows the current hour and its age', async () => {
  await reopenOffline('2026-10-23T07:00:00-06:00');
  expect(await screen.findByText('5°F')).toBeOnTheScreen();
  expect(screen.getByText('NWS forecast issued 22 h ago')).toBeOnTheScreen();
  expect(screen.getByText('Offline — showing data from Oct 22')).toBeOnTheScreen();
});

test('offline, ended periods and alerts are removed', async () => {
  await reopenOffline('2026-10-23T07:00:00-06:00');
  for (const text of ['Saturday', /^Last checked 21 h ago/]) await screen.findByText(text);
  expect(screen.queryByText('Today')).toBeNull();
  expect(screen.queryByText(/^Winter Storm Warning/)).toBeNull();
});

test('offline past its last hour, the stored forecast has run out', async () => {
  await reopenOffline('2026-11-05T07:00:00-07:00');
  expect(await screen.findByText(/^The saved forecast has run out/)).toBeOnTheScreen();
});

test('a changed ranch location does not show the previous forecast', async () => {
  const { platform, services } = await openWeather();
  await screen.findByText('18°F');
  platform.network.setMode('weather', 'unreachable');
  await act(() => services.settingsStore.updateSettings({ ranchLat: 46.41, ranchLon: -105.84 }));
  expect(await screen.findByRole('button', { name: 'Retry Ranch forecast' })).toBeOnTheScreen();
  expect(screen.queryByText('18°F')).toBeNull();
});

test('a ranch outside coverage has its own message', async () => {
  await openWeather({ settings: { ranchLon: 110.4863 } });
  expect(await screen.findByText('No forecast for the ranch location')).toBeOnTheScreen();
});

test('without a ranch location, one tap opens its form', async () => {
  await renderApp({ tab: 'Weather' });
  await pressButton('Set ranch location');
  expect(await screen.findByLabelText(/^Latitude/)).toBeOnTheScreen();
});
