import { act, screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { buildForecastIssue } from '../../fixtures/forecastIssue';
import { renderApp, restartApp } from '../../support/renderApp';
import { pressButton, pressControl, pullToRefresh, waitForTabTransition } from '../../support/userActions';

const EARLIER_ISSUE = buildForecastIssue({ id: '2026-42', weekOf: '2026-10-12', summary: 'Corn falls.' });

function publishIssues(platform, issues) {
  platform.network.addEndpoint({ source: 'forecast', pattern: /forecast\.example/, respond: () => issues });
}

function openForecast(issues = [EARLIER_ISSUE, buildForecastIssue()]) {
  const platform = createFakePlatform();
  publishIssues(platform, issues);
  return renderApp({ platform, tab: 'Forecast' });
}

describe('the tab', () => {
  test('lists issues newest first', async () => {
    await openForecast();
    const titles = await screen.findAllByText(/^Week of/);
    expect(titles.map((title) => title.props.children)).toEqual(['Week of Oct 19', 'Week of Oct 12']);
  });

  test('says so when nothing is published', async () => {
    await openForecast([]);
    expect(await screen.findByText(/^No forecast issue has been published yet/)).toBeOnTheScreen();
  });

  test('without a feed shows the dated changes and one line', async () => {
    await renderApp({ platform: createFakePlatform({ config: { forecastUrl: null } }), tab: 'Forecast' });
    expect(await screen.findByText('Oct 18 vs Oct 11')).toBeOnTheScreen();
    expect(screen.getByText('No forecast publication is connected.')).toBeOnTheScreen();
  });

  test('an invalid feed leaves the week’s numbers working', async () => {
    await openForecast([{ id: 'incomplete' }]);
    expect(await screen.findByRole('button', { name: 'Retry Weekly forecast' })).toBeOnTheScreen();
    expect(await screen.findByText('Boxed beef')).toBeOnTheScreen();
  });

  test('on a first launch offline says what to do', async () => {
    const platform = createFakePlatform();
    platform.network.setOnline(false);
    await renderApp({ platform, tab: 'Forecast' });
    expect(await screen.findByRole('button', { name: 'Retry This week in numbers' })).toBeOnTheScreen();
  });

  test('a row opens its screen in Markets', async () => {
    await openForecast();
    await pressButton(/^Live Cattle/);
    await waitForTabTransition();
    expect(await screen.findByRole('button', { name: 'Work out the break-even' })).toBeOnTheScreen();
  });
});

describe('an issue', () => {
  test('shows its summary, ranges, changes and tables after an offline restart', async () => {
    const { platform } = await openForecast();
    await screen.findByText('Week of Oct 19');
    await act(async () => platform.network.setOnline(false));
    await restartApp(platform, { tab: 'Forecast' });
    await pressButton(/Read the issue/);

    for (const text of ['Calf prices hold firm.', '$460.00', '▼ 1.25 $/cwt', '11,250']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('charts the chosen weight class', async () => {
    await openForecast();
    await pressButton(/Read the issue/);
    await pressControl('radio', '600–699 lb');
    expect(
      screen.getByRole('img', { name: 'Forecast for 600–699 lb: Q4 2026, $380.00 to $402.50' }),
    ).toBeOnTheScreen();
  });

  test('says so when the publisher withdraws it', async () => {
    const { platform } = await openForecast();
    await pressButton(/Read the issue/);
    publishIssues(platform, [EARLIER_ISSUE]);
    await pullToRefresh();
    expect(await screen.findByText('This issue is no longer published')).toBeOnTheScreen();
  });
});
