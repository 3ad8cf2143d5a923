import { expect, test } from '@playwright/test';
import { clickButton, openApp, waitForText } from '../support/browserActions';
import { chooseFile, downloadFile, openSettingsRow } from '../support/fileBrowserActions';
import { choosePhoto, openAnimal } from '../support/herdBrowserActions';

const COW_LIST = { name: 'cows.csv', content: 'Tag;Sex;DOB;Dam\n007;cow;3/14/19;\n3-12;hfr;4/2/26;007\n' };

test('a rancher imports a list, backs it up, and restores it on an empty install', async ({ page }) => {
  await openSettingsRow(page, 'Import a spreadsheet', { seed: 'empty' });
  await chooseFile(page, 'Choose a CSV file', COW_LIST);
  await clickButton(page, 'Add 2 animals');
  await waitForText(page, 'Added 2 animals');

  await openApp(page, { tab: 'Herd' });
  await openAnimal(page, '007');
  await clickButton(page, 'Edit');
  await choosePhoto(page, 'Library');
  await clickButton(page, /^Save$/);
  await expect(page.getByRole('button', { name: 'View photo' })).toBeVisible();

  await openSettingsRow(page, 'Export as CSV');
  const exported = await downloadFile(page, 'Export animals');
  expect(exported.content.toString()).toContain("'3-12,Heifer,,2026-04-02,'007,Active");

  await openSettingsRow(page, 'Back up or restore');
  const backup = await downloadFile(page, 'Back up now');
  await clickButton(page, 'Yes, saved');
  await waitForText(page, 'Backup saved.');

  await page.evaluate(async () => {
    localStorage.clear();
    await caches.delete('dev-files');
  });
  await openSettingsRow(page, 'Back up or restore', { seed: 'empty' });
  await chooseFile(page, 'Choose a backup file', backup);
  await clickButton(page, /^Restore$/);
  await waitForText(page, 'Restored 2 animals.');

  await openApp(page, { tab: 'Herd' });
  await waitForText(page, 'All 2');
  await expect(page.getByLabel('Photo of 007')).toBeVisible();
});
