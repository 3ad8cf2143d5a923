import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../../src/constants/durations';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { buildAuctionPdf, buildTable, serveAuctionReport } from '../../fixtures/auctionReport';
import { createLoopbackFetch } from '../../support/loopbackFetch';
import { setUpLoopbackServers } from '../../support/loopbackServer';
import { renderApp, restartApp } from '../../support/renderApp';
import { pressButton, pressControl, pullToRefresh, selectOption } from '../../support/userActions';

const AUCTION_CARD = /^Wed, Oct 21 · /;
const REPORT = {
  reportId: 1774,
  saleDate: '2026-10-21',
  commentLines: ['Calves sold steady.'],
  tables: [
    buildTable([
      { head: 30, weightLb: 560, price: 400, notes: ['Unweaned'] },
      { head: 30, weightLb: 610, price: 380 },
    ]),
  ],
};
const startServer = setUpLoopbackServers();

async function openSale({ report = REPORT, ...options } = {}) {
  const platform = createFakePlatform();
  serveAuctionReport(platform.network, report);
  await renderApp({ platform, ...options });
  await pressButton(AUCTION_CARD);
  return platform;
}

async function openPriceHistory(options) {
  const platform = await openSale(options);
  await pressButton(/^550–599/);
  await pressButton('Price history');
  return platform;
}

test('a report from a loopback server reaches the bucket table', async () => {
  const origin = await startServer((request, response) =>
    request.url === '/mnreports/ams_1774.pdf'
      ? response.end(buildAuctionPdf(REPORT))
      : response.writeHead(404).end(),
  );
  await renderApp({ platform: createFakePlatform({ fetch: createLoopbackFetch(origin) }) });
  await pressButton(AUCTION_CARD);
  expect(await screen.findByRole('button', { name: '600–649' })).toHaveTextContent(
    /^600–649\s*30\s*380\s*\$380\.00$/,
  );
});

test('a bucket expands to its lots with the price per head', async () => {
  await openSale();
  await pressButton(/^550–599/);
  expect(await screen.findByText('$2,240 a head')).toBeOnTheScreen();
  expect(screen.getByText('Medium and Large 1 · Unweaned')).toBeOnTheScreen();
});

test('a correction replaces the comments on the open screen', async () => {
  const { network } = await openSale();
  await screen.findByText('Calves sold steady.');
  serveAuctionReport(network, { ...REPORT, publishedAt: 2, commentLines: ['Calves sold higher.'] });
  await pullToRefresh();
  expect(await screen.findByText('Calves sold higher.')).toBeOnTheScreen();
});

test('a class without lots is named in the empty state', async () => {
  await openSale();
  await pressControl('tab', 'Cows');
  expect(screen.getByText('No cows in this sale')).toBeOnTheScreen();
});

test('a report without cattle is a date with no sale', async () => {
  await openSale({ report: { ...REPORT, tables: [], receipts: { 'Feeder Cattle': 0 } } });
  expect(await screen.findByText('No sale reported for this date.')).toBeOnTheScreen();
});

test('a sale without feeder cattle opens on the class of its headline', async () => {
  const tables = [
    buildTable([{ head: 30, weightLb: 1300, price: 150 }], {
      section: 'SLAUGHTER CATTLE',
      className: 'COWS',
      grade: 'Boner 80-85%',
    }),
  ];
  await openSale({ report: { ...REPORT, tables } });
  expect(await screen.findByRole('tab', { name: 'Cows', selected: true })).toBeOnTheScreen();
});

test('feeder and slaughter bulls are shown apart', async () => {
  await openSale();
  await selectOption('Auction', /Billings Livestock Commission/);
  await pressControl('tab', 'Bulls');
  expect(screen.getAllByRole('heading', { name: /Price by weight, (feeder|slaughter) bulls/ })).toHaveLength(
    2,
  );
});

test('an earlier sale that fails to download can be retried', async () => {
  const { network } = await openSale();
  await pressButton(/^Sale date:/);
  await screen.findByText('Wed, Oct 14');
  network.setMode('auctionArchive', 'refusing');
  await pressControl('radio', /Wed, Oct 14/);
  await screen.findByText('Nothing saved yet');
  network.setMode('auctionArchive', 'normal');
  await pressButton('Retry Public Auction Yards');
  expect(await screen.findByText('Price by weight')).toBeOnTheScreen();
});

test('an overwritten sale names the date to pick on the archive page', async () => {
  const platform = await openSale();
  platform.network.setMode('auctionArchive', 'unreachable');
  platform.clock.advanceTime(7 * DAY_MS);
  serveAuctionReport(platform.network, { ...REPORT, publishedAt: 2, saleDate: '2026-10-28' });
  await restartApp(platform);
  await pressButton(/^Wed, Oct 28 · /);
  await selectOption('Sale date', /Wed, Oct 21/);
  await pressButton('Open report');
  expect(platform.openedUrls).toEqual(['https://mymarketnews.ams.usda.gov/viewReport/1774']);
  expect(screen.getByText('Opens USDA’s archive. Pick Oct 21, 2026 there.')).toBeOnTheScreen();
});

test('price history shows the value of the next 50 lb', async () => {
  await openPriceHistory();
  expect(await screen.findByText('+$75.00')).toBeOnTheScreen();
});

test('price history charts the barns without their summary', async () => {
  await openPriceHistory({ settings: { extraAuctions: ['montana'] } });
  const name = /^Price history.*: Public Auction Yards[^;]*; Billings Livestock Commission[^;]*$/;
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

test('price history loads earlier sales', async () => {
  await openPriceHistory();
  await pressButton('Load earlier sales');
  expect(await screen.findByText('Wed, Sep 23')).toBeOnTheScreen();
});

test('price history reports an archive that does not answer', async () => {
  const { network } = await openPriceHistory();
  network.setMode('auctionArchive', 'refusing');
  await pressButton('Load earlier sales');
  expect(await screen.findByText(/archive did not send every sale/)).toBeOnTheScreen();
});
