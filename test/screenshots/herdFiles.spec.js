import { test } from '@playwright/test';
import { clickButton, openApp, saveScreenshot, waitForText } from '../support/browserActions';
import { chooseFile, downloadFile, openSettingsRow } from '../support/fileBrowserActions';

const CALVING_BOOK = {
  name: 'Fall calves 2026.csv',
  content: [
    'Fall calves 2026',
    'Calf #,DOB,Sex,Cow #,Breed,Color,Birth wt',
    'F01,9/2/2026,B,14,Angus,Black,82',
    'USA840003123456789WM,9/4/2026,hfr,9,Red Angus,Red,74',
    'F03,9/14/2026,M,9999,Angus,Black,80',
    'F04,9/15/2026,H,8888,Black baldy,Baldy,77',
    'F05,DNC,,,,,',
    'F01,9/25/2026,H,,Angus,Black,71',
  ].join('\n'),
};

test('backup and restore', async ({ page }) => {
  await openSettingsRow(page, 'Back up or restore');
  await saveScreenshot(page, 'files-backup-none', 'Snapshots on this phone');
  const backup = await downloadFile(page, 'Back up now');
  await saveScreenshot(page, 'files-backup-progress', 'Did you save the backup?');
  await clickButton(page, 'Yes, saved');
  await saveScreenshot(page, 'files-backup-saved', 'Backup saved.');
  await chooseFile(page, 'Restore from a backup file', {
    ...backup,
    content: backup.content.subarray(0, 900),
  });
  await saveScreenshot(page, 'files-backup-damaged', 'damaged or incomplete');

  await openSettingsRow(page, 'Import a spreadsheet', { now: '2026-10-25T10:00:00-06:00' });
  await chooseFile(page, 'Choose a CSV file', CALVING_BOOK);
  await clickButton(page, /^Add \d+ animals/);
  await saveScreenshot(page, 'files-import-done', 'Import another file');

  await openApp(page, { tab: 'Herd', now: '2026-12-01T08:00:00-07:00' });
  await saveScreenshot(page, 'files-herd-reminder', 'Time for a backup');
  await clickButton(page, 'Time for a backup');
  await saveScreenshot(page, 'files-backup-changed', 'Before an import');
  await chooseFile(page, 'Restore from a backup file', backup);
  await saveScreenshot(page, 'files-restore-preview', 'This replaces');
});

test('snapshot recovery', async ({ page }) => {
  await openSettingsRow(page, 'Back up or restore');
  await waitForText(page, 'Snapshots on this phone');
  await page.evaluate(() => localStorage.setItem('dev/herd/manifest', '{'));
  await openApp(page, { tab: 'Herd' });
  await saveScreenshot(page, 'files-recovery-unreadable', 'can be recovered');
  await clickButton(page, 'Restore a backup');
  await saveScreenshot(page, 'files-backup-unreadable', 'Snapshots on this phone');
  await page.evaluate(() => localStorage.clear());
  await openApp(page, { tab: 'Herd', seed: 'empty' });
  await saveScreenshot(page, 'files-recovery-missing', 'can be recovered');
});

test('import', async ({ page }) => {
  await openSettingsRow(page, 'Import a spreadsheet');
  await saveScreenshot(page, 'files-import-start', 'Save it as CSV');
  await chooseFile(page, 'Choose a CSV file', { name: 'cows.xlsx', content: 'PK\x03\x04\0\0' });
  await saveScreenshot(page, 'files-import-refused', 'not UTF-8');
  await chooseFile(page, 'Choose a CSV file', CALVING_BOOK);
  await saveScreenshot(page, 'files-import-preview', 'Ready to add');
  await page.getByRole('tab', { name: 'Left out' }).click();
  await saveScreenshot(page, 'files-import-left-out', 'is not a date');
  await chooseFile(page, 'Another file', { name: 'list.csv', content: '701,cow,Angus\n702,cow,Hereford' });
  await saveScreenshot(page, 'files-import-columns', 'Choose the column');
  await clickButton(page, /^Tag:/);
  await saveScreenshot(page, 'files-import-column-sheet', '701, 702');
});

test('import of dam links', async ({ page }) => {
  const calves = { name: 'calves.csv', content: 'Tag,Sex,Dam\nF01,B,C1\nF02,H,C2' };
  const cows = { name: 'cows.csv', content: 'Tag,Sex\nC1,cow\nC2,cow' };
  await openSettingsRow(page, 'Import a spreadsheet');
  await chooseFile(page, 'Choose a CSV file', calves);
  await clickButton(page, 'Add 2 animals');
  await chooseFile(page, 'Import another file', cows);
  await clickButton(page, 'Add 2 animals');
  await chooseFile(page, 'Import another file', calves);
  await saveScreenshot(page, 'files-import-links', 'Dam found');
  await clickButton(page, 'Link 2 animals');
  await saveScreenshot(page, 'files-import-linked', 'Linked 2 animals');
  await chooseFile(page, 'Import another file', {
    name: 'old cows.csv',
    content: 'Tag,Sex,DOB,Sold,Active\nC1,cow,,10/1/25,\nC3,cow,41519,,\nC4,cow,,,No',
  });
  await saveScreenshot(page, 'files-import-questions', 'Questions about this file');
});

test('export', async ({ page }) => {
  await openSettingsRow(page, 'Export as CSV');
  await saveScreenshot(page, 'files-export', 'Share a spreadsheet');
});

test('empty herd', async ({ page }) => {
  await openSettingsRow(page, 'Export as CSV', { seed: 'empty' });
  await saveScreenshot(page, 'files-export-empty', 'Nothing to export yet');
  await openSettingsRow(page, 'Back up or restore');
  await saveScreenshot(page, 'files-backup-empty', 'No animals to back up yet');
});
