import { screen, waitFor } from '@testing-library/react-native';
import { HOUR_MS } from '../../../src/constants/durations';
import { HttpReply } from '../../fakes/fakeNetwork';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { buildTable, serveAuctionReport } from '../../fixtures/auctionReport';
import { renderApp, restartApp, resumeApp } from '../../support/renderApp';
import {
  enterText,
  pressButton,
  pressControl,
  pullToRefresh,
  startDataRefresh,
} from '../../support/userActions';

const MY_CALVES = { sex: 'steer', weightLb: 575, headCount: 100 };

function serveSale({ network }, { saleDate = '2026-10-21', publishedAt, status, ...lot }) {
  const tables = [buildTable([{ head: 50, weightLb: 560, price: 400, ...lot }])];
  serveAuctionReport(network, { reportId: 1774, saleDate, publishedAt, status, tables });
}

function createPlatformWithSale(sale = {}) {
  const platform = createFakePlatform();
  serveSale(platform, sale);
  return platform;
}

test('pull to refresh shows a new sale with its change', async () => {
  const platform = createPlatformWithSale({ saleDate: '2026-10-14' });
  await renderApp({ platform });
  await screen.findByText('$400.00');
  serveSale(platform, { price: 406.35, publishedAt: 2 });
  await pullToRefresh();
  expect(await screen.findByRole('button', { name: '$406.35' })).toHaveTextContent(/▲ 6\.35\s*vs Oct 14/);
});

test.each([
  [5, '$400.00'],
  [7, '$410.00'],
])('reopening after %i hours shows %s', async (hourCount, expectedPrice) => {
  const platform = createPlatformWithSale();
  await renderApp({ platform });
  await screen.findByText('$400.00');
  serveSale(platform, { price: 410, publishedAt: 2 });
  platform.clock.advanceTime(hourCount * HOUR_MS);
  await restartApp(platform);
  expect(await screen.findByText(expectedPrice)).toBeOnTheScreen();
});

test('stored prices paint while the request is pending', async () => {
  const platform = createPlatformWithSale();
  await renderApp({ platform });
  await screen.findByText('$400.00');
  let releaseListing;
  const listing = new Promise((resolve) => (releaseListing = resolve));
  platform.network.addEndpoint({ pattern: /listPublishedReport\/1774/, respond: () => listing });
  platform.clock.advanceTime(7.5 * HOUR_MS);
  await restartApp(platform);
  expect(await screen.findByRole('button', { name: '$400.00' })).toHaveTextContent(/updated 7 h ago/);
  releaseListing({});
  await waitFor(() => expect(screen.queryByText('updated 7 h ago')).toBeNull());
});

test('an unreadable auction hides only its own card', async () => {
  const platform = createPlatformWithSale();
  platform.network.setMode('auctionB', 'malformed');
  await renderApp({ platform });
  expect(await screen.findAllByText('Source unavailable')).toHaveLength(1);
  expect(await screen.findByText('$400.00')).toBeOnTheScreen();
});

test('one failing report of a barn is named beside the good sale', async () => {
  const platform = createPlatformWithSale();
  platform.network.addEndpoint({ pattern: /ams_1776/, respond: () => '<html></html>' });
  await renderApp({ platform });
  expect(await screen.findByRole('button', { name: '$400.00' })).toHaveTextContent(
    /Friday report unavailable/,
  );
});

test('Retry loads an auction after a first launch with no signal', async () => {
  const platform = createPlatformWithSale();
  platform.network.setMode('servedAuction', 'unreachable');
  platform.network.setMode('auctionA', 'unreachable');
  await renderApp({ platform });
  await screen.findByText('Nothing saved yet');
  platform.network.setMode('servedAuction', 'normal');
  await pressButton('Retry Public Auction Yards');
  expect(await screen.findByText('$400.00')).toBeOnTheScreen();
});

test('saved calves are valued at the latest sale', async () => {
  await renderApp({ platform: createPlatformWithSale() });
  await pressButton(/Set up my calves/);
  await enterText('Average weight', '575');
  await enterText('Head count', '100');
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: '$230,000' })).toHaveTextContent(
    /\$2,300.*\$230,000.*\$400\.00\/cwt on 50 head\s*Public Auction Yards · Wed, Oct 21/,
  );
});

test('a thin bucket says so when no other barn has a price', async () => {
  const platform = createPlatformWithSale({ head: 8 });
  platform.network.setMode('auctionB', 'unreachable');
  await renderApp({ platform, settings: { myCalves: MY_CALVES } });
  await screen.findByText('$400.00');
  expect(screen.getByRole('button', { name: /My calves/ })).toHaveTextContent(/Thin market: only 8 head/);
});

test('a missing bucket shows no price', async () => {
  await renderApp({ settings: { myCalves: { ...MY_CALVES, weightLb: 1100 } } });
  expect(await screen.findByText('No price: no 1100–1149 lb steers in the latest sales.')).toBeOnTheScreen();
});

test('removing my calves brings back the prompt', async () => {
  await renderApp({ settings: { myCalves: MY_CALVES } });
  await pressButton(/My calves/);
  await pressButton('Remove my calves');
  expect(await screen.findByText('Set up my calves')).toBeOnTheScreen();
});

test('a summary added in Settings is labelled as a week', async () => {
  const { platform } = await renderApp();
  await pressButton('Settings');
  await pressButton(/barns/i);
  await pressControl('checkbox', /Montana weekly summary/);
  await restartApp(platform);
  expect(await screen.findByRole('button', { name: /^Week ending Oct 17/ })).toHaveTextContent(/^Montana/);
});

test('a preliminary sale says so', async () => {
  await renderApp({ platform: createPlatformWithSale({ status: 'Preliminary' }) });
  expect(await screen.findByRole('button', { name: '$400.00' })).toHaveTextContent(/head · preliminary/);
});

describe('when only the seasonal reports answer', () => {
  async function renderWithSeasonalSales(options) {
    const platform = createFakePlatform();
    platform.network.addEndpoint({ pattern: /ams_177[47]/, respond: () => new HttpReply(503) });
    await renderApp({ platform, ...options });
    await screen.findByText(/^Wednesday report unavailable/);
    return platform;
  }

  test('returning to the app retries the year-round report', async () => {
    serveSale(await renderWithSeasonalSales(), {});
    await resumeApp();
    expect(await screen.findByText('$400.00')).toBeOnTheScreen();
  });

  test('my calves say how old their price is', async () => {
    await renderWithSeasonalSales({ settings: { myCalves: MY_CALVES } });
    expect(screen.getByText('Old price: this sale was 33 weeks ago')).toBeOnTheScreen();
  });

  test('Refresh data counts both barns as failed', async () => {
    await renderWithSeasonalSales();
    await pressButton('Settings');
    await startDataRefresh();
    expect(await screen.findByText(/^2 of \d+ sources did not update/)).toBeOnTheScreen();
  });
});

test('a missing seasonal report is not requested again by the next screen', async () => {
  const platform = createPlatformWithSale();
  const respond = jest.fn(() => new HttpReply(404));
  platform.network.addEndpoint({ pattern: /mnreports\/ams_1776/, respond });
  await renderApp({ platform });
  await pressButton('$400.00');
  await screen.findByText('Price by weight');
  expect(respond).toHaveBeenCalledTimes(1);
});

test('a price from earlier in the week names its sale', async () => {
  const platform = createPlatformWithSale({ saleDate: '2026-10-19' });
  await renderApp({ platform, settings: { myCalves: MY_CALVES } });
  await screen.findByText('$400.00');
  serveSale(platform, { weightLb: 810, publishedAt: 2 });
  await pullToRefresh();
  expect(await screen.findByText('Price from Mon, Oct 19. None in the latest sale.')).toBeOnTheScreen();
});

test('an unreadable auction leads to its saved sales', async () => {
  const platform = createPlatformWithSale();
  await renderApp({ platform });
  await screen.findByText('$400.00');
  platform.network.addEndpoint({ pattern: /177[46]/, respond: () => '<html></html>' });
  await pullToRefresh();
  await pressButton('Saved sales of Public Auction Yards');
  expect(await screen.findByText('Price by weight')).toBeOnTheScreen();
  expect(screen.getByText('Showing saved sales. A newer one may be missing.')).toBeOnTheScreen();
});
