import { screen, within } from '@testing-library/react-native';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { buildCurrentCsv, buildHistoryCsv, buildShareValues } from '../../fixtures/priceSpreadFiles';
import { renderApp } from '../../support/renderApp';
import { pressButton, pressControl, selectOption } from '../../support/userActions';

function listHighlightedRows() {
  return screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'View' && props.role !== 'tab' && props['aria-selected'] === true,
  );
}

function expectHighlightedMonth(month) {
  expect(listHighlightedRows().map((row) => within(row).getByText(/’/).props.children)).toEqual([month]);
}

async function openFutures(platformOptions) {
  const app = await renderApp({ platform: createFakePlatform(platformOptions) });
  await screen.findByText(/^Cattle:/);
  await screen.findByText(/^Corn:/);
  await pressButton(/Futures/);
  return app;
}

describe('futures', () => {
  test('highlights the finish month of an October placement', async () => {
    await openFutures();
    expectHighlightedMonth('Mar ’27');
  });

  test('a new placement month moves the highlight', async () => {
    await openFutures();
    await selectOption('Placement month', 'Dec 2026');
    expectHighlightedMonth('May ’27');
  });

  test('days on feed are saved for the break-even', async () => {
    const { services } = await openFutures();
    await selectOption('Days on feed', '240 days');
    expect(services.settingsStore.getSnapshot().daysOnFeed).toBe(240);
  });

  test('a finish month beyond the last row highlights nothing, and says so', async () => {
    await openFutures({ now: '2027-01-12T09:30:00-07:00' });
    expect(screen.getByText('No price is published for Mar 2028 yet')).toBeOnTheScreen();
    expect(listHighlightedRows()).toHaveLength(0);
  });

  test('only the cattle tabs say that their prices are not exchange quotes', async () => {
    await openFutures();
    await pressControl('tab', 'Feeder Cattle');
    expect(screen.getByText('These are not exchange quotes')).toBeOnTheScreen();
    await pressControl('tab', 'Corn');
    expect(screen.queryByText('These are not exchange quotes')).toBeNull();
  });

  test('the button opens the break-even', async () => {
    await openFutures();
    await pressButton('Work out the break-even');
    expect(await screen.findByText('Feed conversion')).toBeOnTheScreen();
  });
});

describe('rancher share', () => {
  test('lists the latest 24 months', async () => {
    await renderApp();
    await pressButton(/Your share of the beef dollar/);
    expect(screen.getAllByText(/^\w{3} ’\d{2}$/)).toHaveLength(24);
  });

  test('flags an index below 100', async () => {
    const platform = createFakePlatform();
    const historyCsv = buildHistoryCsv(buildShareValues('2026-08', 120, () => 50));
    const currentCsv = buildCurrentCsv(buildShareValues('2026-09', 1, () => 45));
    platform.network.addEndpoint({ pattern: /historical-monthly/, respond: () => historyCsv });
    platform.network.addEndpoint({ pattern: /choice-beef-values/, respond: () => currentCsv });
    await renderApp({ platform });
    await pressButton(/Index 90.0 · 5.0 points below 5-year average/);
    expect(screen.getByLabelText('90.0, below average')).toBeOnTheScreen();
  });
});

describe('fed cash and cutout', () => {
  test('the cutout tile puts the cutout first', async () => {
    await renderApp();
    await pressButton(/Choice cutout/);
    const headings = await screen.findAllByRole('heading', { name: /^(Boxed beef cutout|Fed cash)$/ });
    expect(headings[0]).toHaveTextContent('Boxed beef cutout');
  });

  test('explains the lag', async () => {
    await renderApp();
    await pressButton(/Fed cash, live/);
    expect(await screen.findByText(/5–9 months/)).toBeOnTheScreen();
  });

  test("opens USDA's fed cash report", async () => {
    const { platform } = await renderApp();
    await pressButton(/Fed cash, live/);
    await pressButton('Open fed cash report');
    expect(platform.openedUrls).toEqual(['https://www.ams.usda.gov/mnreports/ams_2477.pdf']);
  });
});
