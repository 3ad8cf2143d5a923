import { test } from '@playwright/test';
import { clickButton, openApp, saveScreenshot, waitForText } from '../support/browserActions';
import { SPOKEN_OFFER, typeOffer } from '../support/offerActions';

async function saveScrolledScreenshot(page, name, lastText) {
  await page.getByText(lastText).last().scrollIntoViewIfNeeded();
  await saveScreenshot(page, name, lastText);
}

test('offer', async ({ page }) => {
  await openApp(page);
  await clickButton(page, 'Check an offer');
  await saveScreenshot(page, 'calculators-offer-empty', 'Enter base price');
  await typeOffer(page, SPOKEN_OFFER);
  await waitForText(page, 'for the load');
  await saveScreenshot(page, 'calculators-offer-result', '$234,436');
  await saveScrolledScreenshot(page, 'calculators-offer-comparison', 'What can a feedlot pay?');

  await clickButton(page, 'What can a feedlot pay?');
  await saveScreenshot(page, 'calculators-break-even-from-offer', 'A feedlot can pay up to');
});

test('offer in the space above a small phone’s keyboard', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 370 });
  await openApp(page);
  await clickButton(page, 'Check an offer');
  await typeOffer(page, SPOKEN_OFFER);
  await saveScreenshot(page, 'calculators-offer-compact', 'under the Oct 21 sale');
});

test('offer in the wrong units', async ({ page }) => {
  await openApp(page);
  await clickButton(page, 'Check an offer');
  await typeOffer(page, ['4.00', '575', '.10', '.02']);
  await saveScreenshot(page, 'calculators-offer-invalid', 'Two percent is 2');
});

test('break-even', async ({ page }) => {
  await openApp(page);
  await clickButton(page, 'Break-even');
  await waitForText(page, 'Average of');
  await saveScreenshot(page, 'calculators-break-even-prefilled', 'A feedlot can pay up to');
  await saveScrolledScreenshot(page, 'calculators-break-even-tables', 'Break-even, $/cwt');

  await page.getByLabel('Placement weight').fill('550');
  await page.getByLabel('Fed price').fill('30');
  await saveScreenshot(page, 'calculators-break-even-no-bid', 'No bid at these costs');
  await page.getByLabel('Finish weight').fill('500');
  await saveScreenshot(page, 'calculators-break-even-invalid', 'Must be more than');
});

test('break-even without market data', async ({ page }) => {
  await openApp(page, { seed: 'empty', offline: '' });
  await clickButton(page, 'Break-even');
  await saveScreenshot(page, 'calculators-break-even-no-data', 'Enter fed price');
});
