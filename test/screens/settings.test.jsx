import { screen } from '@testing-library/react-native';
import { SAMPLE_SETTINGS } from '../../dev/sampleData/sampleSettings';
import { createFakePlatform } from '../fakes/fakePlatform';
import { renderApp, restartApp } from '../support/renderApp';
import {
  enterText,
  goBack,
  pressButton,
  pressControl,
  pressDialogButton,
  selectOption,
  startDataRefresh,
} from '../support/userActions';

async function openSettings(rowName, options) {
  const context = await renderApp(options);
  await pressButton('Settings');
  if (rowName) await pressButton(rowName);
  return context;
}

describe('ranch form', () => {
  test('keeps the saved ranch after a restart', async () => {
    const { platform } = await openSettings(/Your ranch/);
    await enterText('Ranch name', 'Lazy K');
    await enterText('Latitude', '45.7812');
    await enterText('Longitude', '-110.4863');
    await selectOption('Home county', /Beaverhead/);
    await pressButton('Save');

    await restartApp(platform);
    await pressButton('Settings');
    expect(screen.getByRole('button', { name: /Lazy K/ })).toHaveTextContent(
      /Beaverhead County · 45.7812, −110.4863/,
    );
  });

  test('rejects a positive Montana longitude', async () => {
    await openSettings(/Your ranch/);
    await enterText('Latitude', '45.78');
    await enterText('Longitude', '110.48');
    await pressButton('Save');
    expect(screen.getByText('Longitude here is negative. Did you mean −110.48?')).toBeOnTheScreen();
  });

  test('fills the coordinates and the county from the current location', async () => {
    const { services } = await openSettings(/Your ranch/);
    await pressButton('Use current location');
    await pressButton('Save');
    expect(services.settingsStore.getSnapshot()).toMatchObject({
      ranchLat: 45.7833,
      ranchLon: -108.5007,
      county: '30111',
    });
  });

  test('suggests the county of typed coordinates', async () => {
    await openSettings(/Your ranch/);
    await enterText('Latitude', '45.7812');
    await enterText('Longitude', '-110.4863');
    await pressButton(/Use Park County/);
    expect(screen.getByRole('button', { name: /^Home county: Park/ })).toBeOnTheScreen();
  });

  test('splits a pasted coordinate pair', async () => {
    await openSettings(/Your ranch/);
    await enterText('Latitude', '45.7812, -110.4863');
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-110.4863');
  });

  test('opens the system settings when location is denied', async () => {
    const { platform } = await openSettings(/Your ranch/);
    platform.location.setMode('denied');
    await pressButton('Use current location');
    await pressButton(/Location off/);
    expect(platform.deviceEvents).toContain('systemSettingsOpened');
  });

  test('keeps the typed values when the save fails', async () => {
    const { platform } = await openSettings(/Your ranch/);
    await enterText('Ranch name', 'Lazy K');
    platform.storage.failWritesAfter(0);
    await pressButton('Save');
    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Ranch name')).toHaveDisplayValue('Lazy K');
  });

  test('stays open when the user declines to discard edits', async () => {
    await openSettings(/Your ranch/);
    await enterText('Ranch name', 'Lazy K');
    await goBack();
    await pressDialogButton('Keep editing');
    expect(screen.getByLabelText('Ranch name')).toHaveDisplayValue('Lazy K');
  });
});

test('stores the temperature units', async () => {
  const { services } = await openSettings();
  await pressControl('tab', '°C');
  expect(services.settingsStore.getSnapshot().units).toBe('C');
});

test('opens a data source in the browser', async () => {
  const { platform } = await openSettings(/Data sources/);
  await pressControl('link', /National Weather Service/);
  expect(platform.openedUrls).toEqual(['https://www.weather.gov']);
});

test('lists no forecast publication in a build without a feed', async () => {
  await openSettings(/Data sources/, { platform: createFakePlatform({ config: { forecastUrl: null } }) });
  expect(screen.queryByText('The weekly market forecast')).toBeNull();
});

describe('Refresh data', () => {
  async function refreshData(options) {
    const context = await openSettings(null, options);
    await startDataRefresh();
    return context;
  }

  test('stores the ranch forecast for use offline', async () => {
    const { platform } = await refreshData({ settings: SAMPLE_SETTINGS });
    await screen.findByText('Everything refreshed just now');

    await restartApp(platform, { tab: 'Weather', prepare: () => platform.network.setOnline(false) });
    expect(await screen.findByText('Moisture, next 5 days')).toBeOnTheScreen();
  });

  test('says when a full phone saved nothing', async () => {
    await refreshData({ prepare: ({ storage }) => storage.failWritesAfter(0) });
    expect(await screen.findByText(/^Could not save the latest data/)).toBeOnTheScreen();
  });

  test('says that no source answered in a county with no snow station or gauge', async () => {
    const platform = createFakePlatform();
    platform.network.setOnline(false);
    const carterCounty = '30011';
    await refreshData({ platform, settings: { county: carterCounty } });
    expect(await screen.findByText(/^No source answered/)).toBeOnTheScreen();
  });

  test('counts the sources that failed', async () => {
    const platform = createFakePlatform();
    platform.network.setMode('cutout', 'refusing');
    await refreshData({ platform });
    expect(await screen.findByText(/^1 of \d+ sources did not update/)).toBeOnTheScreen();
  });
});
