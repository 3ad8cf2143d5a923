import { act, screen } from '@testing-library/react-native';
import { DAY_MS } from '../../../src/constants/durations';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { buildLrpArchive, buildLrpRateText, FED_STEERS } from '../../fixtures/lrpFiles';
import { renderApp } from '../../support/renderApp';
import { pressButton, pullToRefresh } from '../../support/userActions';

// Text that appears on Markets home only when the source has loaded.
const CARD_TEXT_BY_SOURCE = {
  auctionA: /^Wed, Oct 21/,
  auctionB: /^Thu, Oct 15/,
  share: /^Your share of the beef dollar/,
  lrp: 'Cattle: USDA expected price, Oct 21',
  corn: 'Corn: CBOT futures, Oct 21',
  fedCash: 'Week to Oct 18',
  cutout: 'As of Oct 21',
};

function renderWithMode(source, mode) {
  const platform = createFakePlatform();
  platform.network.setMode(source, mode);
  return renderApp({ platform });
}

test.each(['auctionA', 'share', 'lrp', 'corn', 'fedCash', 'cutout'])(
  'a malformed %s source leaves every other card working',
  async (source) => {
    await renderWithMode(source, 'malformed');
    const { [source]: hiddenText, ...otherTexts } = CARD_TEXT_BY_SOURCE;
    await screen.findAllByText('Source unavailable');
    for (const text of Object.values(otherTexts)) expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(screen.queryByText(hiddenText)).toBeNull();
  },
);

test('Retry on the futures tile loads both cattle and corn', async () => {
  const platform = createFakePlatform();
  const setFuturesMode = (mode) =>
    ['lrp', 'corn'].forEach((source) => platform.network.setMode(source, mode));
  setFuturesMode('unreachable');
  await renderApp({ platform });
  await screen.findByRole('button', { name: 'Retry Futures' });
  setFuturesMode('normal');
  await pressButton('Retry Futures');
  expect(await screen.findByText(CARD_TEXT_BY_SOURCE.lrp)).toBeOnTheScreen();
  expect(await screen.findByText(CARD_TEXT_BY_SOURCE.corn)).toBeOnTheScreen();
});

test('a report with no results reads "No trade reported"', async () => {
  const platform = createFakePlatform();
  platform.network.addEndpoint({ pattern: /2477/, respond: () => '"No Results Found. "' });
  await renderApp({ platform });
  expect(await screen.findByText('No trade reported')).toBeOnTheScreen();
});

test('Live and Feeder quotes from different days are dated apart', async () => {
  const { platform } = await renderApp();
  await screen.findByText(CARD_TEXT_BY_SOURCE.lrp);
  const rows = [{ ...FED_STEERS, endDate: '2027-03-18', value: 230 }];
  const archive = buildLrpArchive(buildLrpRateText({ quoteDate: '2026-10-22', rows }));
  platform.network.addEndpoint({ pattern: /20261022\.zip/, respond: () => archive });
  platform.clock.advanceTime(DAY_MS);
  await pullToRefresh();
  expect(await screen.findByText('Live: USDA expected price, Oct 22')).toBeOnTheScreen();
  expect(screen.getByText('Feeder: USDA expected price, Oct 21')).toBeOnTheScreen();
});

describe('the offline banner', () => {
  const DETAIL = 'Only some sources are out of reach. The others are current.';

  async function refreshAfter(changeNetwork) {
    const { platform } = await renderApp();
    await screen.findByText(CARD_TEXT_BY_SOURCE.cutout);
    await act(async () => changeNetwork(platform.network));
    await pullToRefresh();
    await screen.findByText(/^Offline — showing data from/);
  }

  test('says that the others are current when one source is blocked', async () => {
    await refreshAfter((network) => network.setMode('cutout', 'refusing'));
    expect(await screen.findByText(DETAIL)).toBeOnTheScreen();
  });

  test('calls nothing current with no signal', async () => {
    await refreshAfter((network) => network.setOnline(false));
    expect(screen.queryByText(DETAIL)).toBeNull();
  });
});
