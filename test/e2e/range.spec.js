import { test } from '@playwright/test';
import { clickButton, openApp, waitForText } from '../support/browserActions';

test('a new user picks a county, and reads its snowpack again without a signal', async ({ page }) => {
  await openApp(page, { tab: 'Range', seed: 'empty' });
  await clickButton(page, /^County:/);
  await page.getByLabel('Search').fill('Fergus');
  await page.getByRole('radio', { name: 'Fergus County' }).click();
  await waitForText(page, 'NRCS · Oct 21');

  await openApp(page, { tab: 'Range', offline: '' });
  await waitForText(page, 'Offline — showing data from Oct 22');
  await clickButton(page, /Snowpack/);
  await waitForText(page, 'Crystal Lake');
});
