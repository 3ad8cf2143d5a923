import { expect, test } from '@playwright/test';
import { clickButton, openApp, waitForText } from '../support/browserActions';

test('a sale stays readable down to its lots after reopening offline', async ({ page }) => {
  await openApp(page);
  await waitForText(page, 'Wed, Oct 21');
  await openApp(page, { offline: true });
  await clickButton(page, /^Public Auction Yards/);
  await clickButton(page, /^550–599/);
  await expect(page.getByText('Medium and Large 1 · Unweaned')).toBeVisible();
});

test('the price chart shows the bucket under the pointer', async ({ page }) => {
  await openApp(page);
  await clickButton(page, /^Public Auction Yards.*Oct 21/);
  await page.getByRole('img', { name: /^Price by weight/ }).hover({ position: { x: 10, y: 80 } });
  await page.mouse.down();
  await expect(page.getByText('350–399 lb steers')).toBeVisible();
});
