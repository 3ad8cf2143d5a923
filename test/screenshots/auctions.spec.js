import { test } from '@playwright/test';
import { clickButton, openApp, saveScreenshot, waitForText } from '../support/browserActions';

const PREVIOUS_WEEK = '2026-10-15T09:30:00-06:00';
const HEADLINE = /550–599 lb steers/;

async function openMarketsWithPreviousSale(page, scenario) {
  await openApp(page, { seed: 'empty', now: PREVIOUS_WEEK });
  await waitForText(page, 'Wed, Oct 14');
  await waitForText(page, 'Thu, Oct 8');
  await openApp(page, scenario);
}

async function openSale(page, scenario) {
  await openApp(page, { seed: 'empty', ...scenario });
  await clickButton(page, /^Public Auction Yards/);
}

async function openPriceHistory(page) {
  await clickButton(page, /550–599.*\$/);
  await clickButton(page, 'Price history');
}

async function saveMyCalves(page, weightLb) {
  await page.getByLabel('Average weight').fill(weightLb);
  await page.getByLabel('Head count').fill('120');
  await clickButton(page, 'Save');
}

async function enableAllBarns(page) {
  await clickButton(page, 'Settings');
  await clickButton(page, /barns/i);
  await waitForText(page, 'Always shown');
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
}

test('home and my calves', async ({ page }) => {
  await openMarketsWithPreviousSale(page);
  await saveScreenshot(page, 'auctions-home-ready', 'vs Oct 8');
  await clickButton(page, /Set up my calves/);
  await clickButton(page, 'Save');
  await saveScreenshot(page, 'auctions-calves-invalid', 'Enter 200 to 1,200 lb');
  await saveMyCalves(page, '575');
  await saveScreenshot(page, 'auctions-home-calves', 'in all');
  await clickButton(page, /My calves/);
  await saveScreenshot(page, 'auctions-calves-saved', 'Remove my calves');
  await page.getByRole('radio', { name: 'Heifers' }).click();
  await saveMyCalves(page, '775');
  await saveScreenshot(page, 'auctions-home-thin', /Thin market/);
  await clickButton(page, /My calves/);
  await saveMyCalves(page, '1100');
  await saveScreenshot(page, 'auctions-home-no-price', /No price/);
});

test('home while offline', async ({ page }) => {
  await openMarketsWithPreviousSale(page, { offline: true });
  await saveScreenshot(page, 'auctions-home-offline', /Offline — showing data/);
});

test('home with one blocked barn', async ({ page }) => {
  await openMarketsWithPreviousSale(page, { auctionB: 'refusing' });
  await saveScreenshot(page, 'auctions-home-blocked', /The others are current/);
});

test('saved sales of an unreadable barn', async ({ page }) => {
  await openMarketsWithPreviousSale(page, { auctionA: 'malformed' });
  await saveScreenshot(page, 'auctions-home-saved-sales', 'Saved sales');
  await clickButton(page, /^Saved sales/);
  await saveScreenshot(page, 'auctions-sale-saved', /Showing saved sales/);
});

test('home without data', async ({ page }) => {
  await openApp(page, { seed: 'empty', offline: true });
  await saveScreenshot(page, 'auctions-home-first-launch', 'Nothing saved yet');
  await openApp(page, { auctionA: 'slow', auctionB: 'malformed' });
  await saveScreenshot(page, 'auctions-home-loading-unavailable', 'Source unavailable');
});

test('all barns', async ({ page }) => {
  await openMarketsWithPreviousSale(page);
  await enableAllBarns(page);
  await saveScreenshot(page, 'auctions-barns-all', 'Weekly summaries');
  await openApp(page);
  await page.getByRole('button', { name: /South Dakota.*Week ending/ }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'auctions-home-all-barns', HEADLINE);
  await clickButton(page, /^Montana/);
  await saveScreenshot(page, 'auctions-sale-summary', 'Price by weight');
  await openPriceHistory(page);
  await saveScreenshot(page, 'auctions-history-summaries', 'Average price');
});

test('sale', async ({ page }) => {
  await openSale(page);
  await saveScreenshot(page, 'auctions-sale-steers', /reporter’s comments/);
  await clickButton(page, /550–599.*\$/);
  await saveScreenshot(page, 'auctions-sale-lots', /a head/);
  await page.getByRole('tab', { name: 'Bulls' }).click();
  await saveScreenshot(page, 'auctions-sale-bulls', /slaughter bulls/);
  await clickButton(page, /^Sale date/);
  await saveScreenshot(page, 'auctions-sale-dates', 'Download from USDA');
});

test('sale without the archive', async ({ page }) => {
  await openMarketsWithPreviousSale(page, { auctionArchive: 'unreachable' });
  await waitForText(page, 'Wed, Oct 21');
  await clickButton(page, /^Public Auction Yards/);
  await clickButton(page, /^Sale date/);
  await saveScreenshot(page, 'auctions-sale-dates-failed', /is not answering/);
  await page.getByRole('radio', { name: /Oct 14/ }).click();
  await saveScreenshot(page, 'auctions-sale-archive-page', /Pick Oct 14/);
});

test('price history', async ({ page }) => {
  await openSale(page);
  await openPriceHistory(page);
  await saveScreenshot(page, 'auctions-history-first', /The lines grow/);
  await clickButton(page, 'Load earlier sales');
  await waitForText(page, 'Thu, Sep 17');
  await page.getByText('/cwt on').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'auctions-history-loaded', 'Wed, Sep 23');
});
