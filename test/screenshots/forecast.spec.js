import { expect, test } from '@playwright/test';
import { clickButton, openApp, saveScreenshot, waitForText } from '../support/browserActions';

async function openLoadedForecast(page, scenario) {
  await openApp(page, { tab: 'Forecast', ...scenario });
  for (const text of [/lb steers/, 'Boxed beef', 'USDA expected price,', 'CBOT futures,'])
    await waitForText(page, text);
}

test('home and issue', async ({ page }) => {
  await openLoadedForecast(page, { now: '2026-10-15T09:30:00-06:00' });
  await openLoadedForecast(page);
  await expect(page.getByText('no earlier week saved')).toHaveCount(0);
  await saveScreenshot(page, 'forecast-home-ready', 'Latest forecast');
  await clickButton(page, /Read the issue/);
  await saveScreenshot(page, 'forecast-issue-ready', 'Calf price ranges');
});

test('no feed', async ({ page }) => {
  await openLoadedForecast(page, { feed: 'none' });
  await saveScreenshot(page, 'forecast-home-no-feed', 'No forecast publication is connected.');
});

const STATES = {
  loading: { scenario: { seed: 'empty', all: 'slow' }, expectedText: 'This week in numbers' },
  empty: { scenario: { seed: 'empty', offline: '' }, expectedText: 'Nothing saved yet' },
  unavailable: { scenario: { all: 'malformed' }, expectedText: 'Source unavailable' },
};

for (const [state, { scenario, expectedText }] of Object.entries(STATES)) {
  test(state, async ({ page }) => {
    await openApp(page, { tab: 'Forecast', ...scenario });
    await saveScreenshot(page, `forecast-home-${state}`, expectedText);
  });
}
