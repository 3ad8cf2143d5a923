import { test } from '@playwright/test';
import { clickButton, openApp, saveScreenshot, waitForText } from '../support/browserActions';

const JANUARY = '2027-01-14T13:30:00-07:00';
const JULY = '2027-07-15T15:30:00-06:00';

function openWeather(page, options) {
  return openApp(page, { tab: 'Weather', ...options });
}

async function saveCardScreenshot(page, name, text) {
  await page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView());
  await saveScreenshot(page, name, text);
}

test('winter storm and its alert', async ({ page }) => {
  await openWeather(page, { now: JANUARY, location: 'denied' });
  await waitForText(page, 'Tonight');
  await saveScreenshot(page, 'weather-home-winter', 'Newborn calf cold risk');
  await saveCardScreenshot(page, 'weather-home-moisture', 'Moisture, next 5 days');
  await saveCardScreenshot(page, 'weather-home-denied', 'Location off');
  await clickButton(page, /Winter Storm Warning/);
  await saveScreenshot(page, 'weather-alert', 'What to expect');
});

test('summer heat with a period expanded', async ({ page }) => {
  await openWeather(page, { now: JULY });
  await clickButton(page, /^Tonight/);
  await saveScreenshot(page, 'weather-home-summer', 'with a low around');
});

test('current location and its full forecast', async ({ page }) => {
  await openWeather(page, { location: 'granted' });
  await waitForText(page, 'Full forecast');
  await saveScreenshot(page, 'weather-home-fall', 'No weather alerts');
  await saveCardScreenshot(page, 'weather-home-current', 'Current location');
  await clickButton(page, 'Full forecast');
  await saveScreenshot(page, 'weather-local', 'Yellowstone County');
});

test('offline at night days later, then after the forecast has run out', async ({ page }) => {
  await openWeather(page, { now: JANUARY, location: 'granted' });
  await waitForText(page, 'Full forecast');
  await openWeather(page, { now: '2027-01-18T21:00:00-07:00', location: 'noFix', offline: '' });
  await saveScreenshot(page, 'weather-home-offline', 'Last known location');
  await openWeather(page, { now: '2027-01-30T09:00:00-07:00', offline: '' });
  await saveScreenshot(page, 'weather-home-expired', 'has run out');
});

const STATES = [
  ['no-ranch', { seed: 'empty' }, 'Use my location'],
  ['loading', { all: 'slow', location: 'granted' }, 'Checking for weather alerts'],
  ['first-offline', { offline: '', location: 'noFix' }, 'Nothing saved yet'],
  ['unavailable', { weather: 'malformed', now: JANUARY }, 'Source unavailable'],
];

for (const [name, options, expectedText] of STATES) {
  test(`${name} state`, async ({ page }) => {
    await openWeather(page, options);
    await saveScreenshot(page, `weather-home-${name}`, expectedText);
  });
}
