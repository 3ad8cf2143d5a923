import { act, screen } from '@testing-library/react-native';
import { DAY_MS } from '../../src/constants/durations';
import { createFakePlatform } from '../fakes/fakePlatform';
import { buildTable, serveAuctionReport } from '../fixtures/auctionReport';
import { renderApp, restartApp } from '../support/renderApp';
import { pressButton, selectOption } from '../support/userActions';

const AUCTION_CARD = /^Wed, Oct 21 · /;

function createPlatformWithLots(lots) {
  const platform = createFakePlatform();
  serveAuctionReport(platform.network, {
    reportId: 1774,
    saleDate: '2026-10-21',
    tables: [buildTable(lots)],
  });
  return platform;
}

test('check 5: 10 head at $300 and 30 head at $280 show as 40 head at $285.00 in the 500 bucket', async () => {
  const lots = [
    { head: 10, weightLb: 520, price: 300 },
    { head: 30, weightLb: 540, price: 280 },
  ];
  await renderApp({ platform: createPlatformWithLots(lots) });
  await pressButton(AUCTION_CARD);
  expect(await screen.findByRole('button', { name: '500–549' })).toHaveTextContent(
    /^500–549\s*40\s*280–300\s*\$285\.00$/,
  );
});

test('check 8: cached markets show with the offline banner after reopening in airplane mode', async () => {
  const platform = createPlatformWithLots([{ head: 50, weightLb: 560, price: 428.1 }]);
  await renderApp({ platform });
  await screen.findByText('$428.10');

  await act(async () => platform.network.setOnline(false));
  platform.clock.advanceTime(DAY_MS);
  await restartApp(platform);
  expect(await screen.findByText('$428.10')).toBeOnTheScreen();
  expect(await screen.findByText('Offline — showing data from Oct 22')).toBeOnTheScreen();
});

test('check 11: "Open report" opens the public document of the latest sale', async () => {
  const platform = createFakePlatform();
  platform.network.setMode('auctionArchive', 'unreachable');
  await renderApp({ platform });
  await pressButton(AUCTION_CARD);
  await pressButton('Open report');
  expect(platform.openedUrls).toEqual(['https://www.ams.usda.gov/mnreports/ams_1774.pdf']);
});

test('check 11: "Open report" opens the permanent document of an earlier sale', async () => {
  const { platform } = await renderApp();
  await pressButton(AUCTION_CARD);
  await selectOption('Sale date', /Wed, Oct 7/);
  await pressButton('Open report');
  expect(platform.openedUrls).toEqual([
    'https://mymarketnews.ams.usda.gov/filerepo/sites/default/files/1774/2026-10-07/1/ams_1774.pdf',
  ]);
});
