import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../fakes/fakePlatform';
import { buildCurrentCsv, buildShareValues } from '../fixtures/priceSpreadFiles';
import { renderApp } from '../support/renderApp';
import { pullToRefresh } from '../support/userActions';

const EXPECTED_LEVELS = [
  [42, 'NORMAL'],
  [40.5, 'BORDERLINE'],
  [39, 'WARNING'],
  [37, 'CRITICAL'],
];

test('check 6: shares of 42, 40.5, 39 and 37 show NORMAL, BORDERLINE, WARNING and CRITICAL', async () => {
  const platform = createFakePlatform();
  await renderApp({ platform });
  await screen.findByText(/Your share of the beef dollar/);

  for (const [sharePct, level] of EXPECTED_LEVELS) {
    const csv = buildCurrentCsv(buildShareValues('2026-09', 1, () => sharePct));
    platform.network.addEndpoint({ pattern: /choice-beef-values/, respond: () => csv });
    await pullToRefresh();
    await screen.findByText(`${sharePct.toFixed(1)}%`);
    expect(screen.getByText(level)).toBeOnTheScreen();
  }
});
