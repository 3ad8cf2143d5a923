import { act, screen, waitFor } from '@testing-library/react-native';
import { DAY_MS } from '../../../src/constants/durations';
import { HttpReply } from '../../fakes/fakeNetwork';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { renderApp, restartApp } from '../../support/renderApp';
import { pressButton, pressControl, selectOption } from '../../support/userActions';

// Hill County has one snow station, which keeps the sample download small.
const HILL_COUNTY = '30041';

function createWinterPlatform() {
  return createFakePlatform({ now: '2027-01-15T09:30:00-07:00' });
}

function openRange({ platform = createWinterPlatform(), settings = { county: HILL_COUNTY } } = {}) {
  return renderApp({ platform, settings, tab: 'Range' });
}

function waitForTiles() {
  return waitFor(() => expect(screen.queryAllByRole('progressbar')).toHaveLength(0));
}

/** Holds the requests that match `pattern`, and returns a function that fails them and waits for the tiles. */
function stallRequests(platform, pattern) {
  let resolveReply;
  const reply = new Promise((resolve) => {
    resolveReply = resolve;
  });
  platform.network.addEndpoint({ source: 'test', pattern, respond: () => reply });
  return function releaseRequests() {
    resolveReply(new HttpReply(503));
    return waitForTiles();
  };
}

describe('without a home county', () => {
  test('the chosen county is saved', async () => {
    const { services } = await openRange({ settings: {} });
    await selectOption('County', 'Blaine County');
    await waitForTiles();
    expect(services.settingsStore.getSnapshot().county).toBe('30005');
  });

  test("the ranch's county is suggested", async () => {
    await openRange({ settings: { ranchLat: 46.4083, ranchLon: -105.8406 } });
    await pressButton('Use Custer County');
    await waitForTiles();
    expect(screen.getByText('Custer County, Montana')).toBeOnTheScreen();
  });
});

describe('viewing another county', () => {
  async function viewCarterCounty() {
    const app = await openRange();
    await waitForTiles();
    await selectOption('County', 'Carter County');
    await waitForTiles();
    return app;
  }

  test('keeps the home county', async () => {
    const { services } = await viewCarterCounty();
    expect(services.settingsStore.getSnapshot().county).toBe(HILL_COUNTY);
  });

  test('can make it the home county', async () => {
    const { services } = await viewCarterCounty();
    await pressButton('Make this my home county');
    expect(services.settingsStore.getSnapshot().county).toBe('30011');
  });

  test('returns home in one tap', async () => {
    await viewCarterCounty();
    await pressButton('Back to Hill County');
    expect(screen.getByText('Hill County, Montana')).toBeOnTheScreen();
  });

  test('says that it has no station and no gauge', async () => {
    await viewCarterCounty();
    expect(screen.getByText('No snow station in this county')).toBeOnTheScreen();
    expect(screen.getByText('No stream gauge in this county')).toBeOnTheScreen();
  });

  test("never shows the previous county's numbers", async () => {
    const { platform } = await openRange();
    await waitForTiles();
    const releaseRequests = stallRequests(platform, /./);
    await selectOption('County', 'Beaverhead County');
    expect(screen.getAllByRole('progressbar')).toHaveLength(5);
    await releaseRequests();
  });
});

test('a pending forage request holds up no other tile', async () => {
  const platform = createWinterPlatform();
  const releaseRequests = stallRequests(platform, /production16day/);
  await openRange({ platform });
  await waitFor(() => expect(screen.getByRole('progressbar')).toHaveAccessibleName('Loading Forage'));
  await releaseRequests();
});

test('an unreadable source hides only its own tile', async () => {
  const platform = createWinterPlatform();
  platform.network.setMode('precipitation', 'malformed');
  await openRange({ platform });
  await waitForTiles();
  expect(screen.getAllByText('Source unavailable')).toHaveLength(1);
  expect(screen.getByText('of 10-year median')).toBeOnTheScreen();
});

test('an iced gauge says so', async () => {
  await openRange({ settings: { county: '30003' } });
  await waitForTiles();
  expect(screen.getByText('Gauge iced over or not reporting')).toBeOnTheScreen();
});

test('stored conditions show offline with their date', async () => {
  const { platform } = await openRange();
  await waitForTiles();
  await act(async () => platform.network.setOnline(false));
  platform.clock.advanceTime(2 * DAY_MS);
  await restartApp(platform, { tab: 'Range' });
  expect(await screen.findByText('Offline — showing data from Jan 15')).toBeOnTheScreen();
  expect(await screen.findByText('NRCS · Jan 14')).toBeOnTheScreen();
});

test.each([
  ['Drought', /^Worst drought class/],
  ['Snowpack', /^Water in the snow since October 1/],
  ['Precipitation', /^Running precipitation total/],
  ['Forage', /^Grass growth in 2026/],
  ['Streamflow', /^Daily flow of/],
])('the %s tile opens its history chart', async (title, chartSummary) => {
  await openRange();
  await waitForTiles();
  await pressButton(new RegExp(title));
  expect(await screen.findByRole('img', { name: chartSummary })).toBeOnTheScreen();
});

test('a history screen links its source', async () => {
  const { platform } = await openRange();
  await waitForTiles();
  await pressButton(/Drought Monitor/);
  await pressControl('link', /NDMC, USDA, NOAA and NASA/);
  expect(platform.openedUrls).toEqual(['https://droughtmonitor.unl.edu/']);
});
