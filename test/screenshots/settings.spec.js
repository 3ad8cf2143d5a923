import { test } from '@playwright/test';
import { clickButton, openApp, saveScreenshot } from '../support/browserActions';

test('settings', async ({ page }) => {
  await openApp(page);
  await clickButton(page, 'Settings');
  await saveScreenshot(page, 'settings-home', 'Temperature');
  await clickButton(page, 'Sample Ranch');
  await saveScreenshot(page, 'settings-ranch', 'Latitude');
  await clickButton(page, 'Home county');
  await saveScreenshot(page, 'settings-ranch-county-sheet', 'Beaverhead');
});

test('ranch form errors', async ({ page }) => {
  await openApp(page, { seed: 'empty', location: 'denied' });
  await clickButton(page, 'Settings');
  await clickButton(page, 'Your ranch');
  await clickButton(page, 'Use current location');
  await page.getByLabel('Longitude').fill('110.48');
  await clickButton(page, /^Save$/);
  await saveScreenshot(page, 'settings-ranch-errors', 'Did you mean');
});

for (const [rowName, fileName, expectedText] of [
  ['Data sources', 'settings-data-sources', 'National Weather Service'],
  ['Privacy', 'settings-privacy', 'Your herd stays'],
]) {
  test(rowName, async ({ page }) => {
    await openApp(page);
    await clickButton(page, 'Settings');
    await clickButton(page, rowName);
    await saveScreenshot(page, fileName, expectedText);
  });
}
