import { test } from '@playwright/test';
import { clickButton, openApp, saveScreenshot, waitForText } from '../support/browserActions';

const PREVIOUS_DAY = '2026-10-21T09:30:00-06:00';
const SHARE_TILE = /Your share of the beef dollar/;
const FUTURES_TILE = /^Futures/;

async function waitForTiles(page) {
  for (const text of [SHARE_TILE, /^Cattle:/, /^Corn:/, 'Fed cash, live', /^As of/])
    await waitForText(page, text);
}

/** Futures show a change only against prices stored on an earlier day. */
async function openAppOnSecondDay(page, scenario) {
  await openApp(page, { now: PREVIOUS_DAY });
  await waitForTiles(page);
  await openApp(page, scenario);
}

async function saveTiles(page, name, expectedText) {
  await waitForText(page, expectedText);
  await page.getByText('Choice cutout').evaluate((element) => element.scrollIntoView());
  await saveScreenshot(page, name, expectedText);
}

test('tiles and futures', async ({ page }) => {
  await openAppOnSecondDay(page);
  await saveTiles(page, 'signals-tiles-ready', /^Cattle:.*Oct 21/);
  await clickButton(page, FUTURES_TILE);
  await saveScreenshot(page, 'signals-futures-live', /For cattle that finish/);
  await page.getByRole('tab', { name: 'Feeder Cattle' }).click();
  await saveScreenshot(page, 'signals-futures-feeder', /The nearest month/);
  await page.getByRole('tab', { name: 'Corn' }).click();
  await saveScreenshot(page, 'signals-futures-corn', /For feed from/);
  await clickButton(page, /^Placement month:/);
  await saveScreenshot(page, 'signals-futures-picker', 'Nov 2026');
});

test('a finish month beyond the last row', async ({ page }) => {
  await openApp(page, { now: '2027-01-12T09:30:00-07:00' });
  await saveTiles(page, 'signals-tiles-beyond-last-row', /No Live price/);
  await clickButton(page, FUTURES_TILE);
  await saveScreenshot(page, 'signals-futures-beyond-last-row', /No price is published/);
});

test('rancher share, offline', async ({ page }) => {
  await openAppOnSecondDay(page, { offline: true });
  await clickButton(page, SHARE_TILE);
  await saveScreenshot(page, 'signals-share-offline', 'Latest 24 months');
});

test('fed cash and cutout', async ({ page }) => {
  await openApp(page);
  await waitForTiles(page);
  await clickButton(page, /^Fed cash, live/);
  await saveScreenshot(page, 'signals-fed-cash-ready', 'Recent weeks');
  await openApp(page);
  await clickButton(page, /^Choice cutout/);
  await saveScreenshot(page, 'signals-cutout-ready', 'Recent days');
});

test('unavailable sources', async ({ page }) => {
  await openApp(page, { share: 'malformed', lrp: 'malformed', cutout: 'malformed' });
  await saveTiles(page, 'signals-tiles-unavailable', /^Corn:/);
  await clickButton(page, FUTURES_TILE);
  await saveScreenshot(page, 'signals-futures-unavailable', /could not read/);
});

test('unreachable sources with nothing stored', async ({ page }) => {
  await openApp(page, {
    seed: 'empty',
    share: 'unreachable',
    lrp: 'unreachable',
    corn: 'unreachable',
    cutout: 'refusing',
  });
  await saveTiles(page, 'signals-tiles-empty', 'Nothing saved yet');
});

test('loading', async ({ page }) => {
  await openApp(page, { all: 'slow' });
  await saveTiles(page, 'signals-tiles-loading', 'Rancher share');
});
