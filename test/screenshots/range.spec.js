import { expect, test } from '@playwright/test';
import { clickButton, openApp, saveScreenshot, waitForText } from '../support/browserActions';

const MARCH_TIME = '2027-03-15T09:30:00-06:00';
const JANUARY_TIME = '2027-01-15T09:30:00-07:00';
const AUGUST_TIME = '2026-08-20T09:30:00-06:00';

async function openRange(page, scenario) {
  await openApp(page, { tab: 'Range', now: MARCH_TIME, ...scenario });
}

async function chooseCounty(page, name) {
  await clickButton(page, /^County:/);
  await page.getByLabel('Search').fill(name);
  await page.getByRole('radio', { name }).click();
}

function waitForTiles(page) {
  return expect(page.getByRole('progressbar')).toHaveCount(0);
}

async function saveLoadedHome(page, name) {
  await waitForTiles(page);
  await saveScreenshot(page, name, 'out of 100');
}

test('home in winter', async ({ page }) => {
  await openRange(page);
  await saveLoadedHome(page, 'range-home-winter');
  await clickButton(page, /^County:/);
  await saveScreenshot(page, 'range-home-picker', 'Your home county');
});

test('home in summer', async ({ page }) => {
  await openRange(page, { now: AUGUST_TIME });
  await saveLoadedHome(page, 'range-home-summer');
});

test('a county without a station or a gauge', async ({ page }) => {
  await openRange(page);
  await chooseCounty(page, 'Carter County');
  await saveLoadedHome(page, 'range-home-no-station');
  await clickButton(page, /Snowpack/);
  await saveScreenshot(page, 'range-snowpack-no-station', 'How to read it');
});

test('an iced gauge', async ({ page }) => {
  await openRange(page, { now: JANUARY_TIME });
  await chooseCounty(page, 'Big Horn County');
  await saveLoadedHome(page, 'range-home-ice');
  await clickButton(page, /Streamflow/);
  await saveScreenshot(page, 'range-streamflow-ice', 'How to read it');
});

test('no home county', async ({ page }) => {
  await openRange(page, { seed: 'empty' });
  await saveScreenshot(page, 'range-home-no-county', 'Which county');
});

test('a suggested county', async ({ page }) => {
  await openRange(page);
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.endsWith('settings'));
    localStorage.setItem(key, localStorage.getItem(key).replace('30067', ''));
  });
  await openRange(page);
  await saveScreenshot(page, 'range-home-suggestion', 'Use Park County');
});

test('slow and failed sources', async ({ page }) => {
  await openRange(page, { forage: 'slow', snowpack: 'malformed', streamflow: 'unreachable' });
  await waitForText(page, 'Nothing saved yet');
  await saveScreenshot(page, 'range-home-failures', 'Source unavailable');
});

test('offline', async ({ page }) => {
  await openRange(page);
  await waitForTiles(page);
  await openRange(page, { now: '2027-03-18T09:30:00-06:00', offline: '' });
  await saveScreenshot(page, 'range-home-offline', /Offline — showing/);
});

for (const title of ['Drought', 'Snowpack', 'Precipitation', 'Forage', 'Streamflow']) {
  test(`${title} history`, async ({ page }) => {
    await openRange(page);
    await clickButton(page, new RegExp(title));
    await saveScreenshot(page, `range-${title.toLowerCase()}-ready`, 'How to read it');
  });
}
