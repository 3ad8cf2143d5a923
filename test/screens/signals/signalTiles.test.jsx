import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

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
