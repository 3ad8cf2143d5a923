import { test } from '@playwright/test';
import { clickButton, openApp, saveScreenshot } from '../support/browserActions';
import { chooseChip, choosePhoto, fillField, openAnimal } from '../support/herdBrowserActions';

const LONG_TAG = 'USA840003123456789WM';

async function openSampleAnimal(page, tag) {
  await openApp(page, { tab: 'Herd' });
  await fillField(page, 'Search tag or breed', tag);
  await openAnimal(page, tag);
}

async function reopenWithManifest(page, manifestJson) {
  await page.evaluate((json) => localStorage.setItem('dev/herd/manifest', json), manifestJson);
  await openApp(page, { tab: 'Herd' });
}

test('herd list', async ({ page }) => {
  await openApp(page, { tab: 'Herd' });
  await saveScreenshot(page, 'herd-list', 'Meat withdrawal');
  await fillField(page, 'Search tag or breed', 'A25');
  await saveScreenshot(page, 'herd-list-no-match', 'No match for');
  await reopenWithManifest(page, '{');
  await saveScreenshot(page, 'herd-list-unreadable', 'could not be read');
  await reopenWithManifest(page, '{"schemaVersion":99}');
  await saveScreenshot(page, 'herd-list-newer-version', 'Update Rimrock');
});

test('animal form', async ({ page }) => {
  await openApp(page, { tab: 'Herd', seed: 'empty', camera: 'denied' });
  await saveScreenshot(page, 'herd-list-empty', 'No animals yet');
  await clickButton(page, 'Add animal');
  await saveScreenshot(page, 'herd-animal-form', 'Date of birth');
  await clickButton(page, 'Camera');
  await clickButton(page, /^Save$/);
  await saveScreenshot(page, 'herd-animal-form-errors', 'Enter a tag');
  await fillField(page, 'Tag', LONG_TAG);
  await chooseChip(page, 'Steer');
  await fillField(page, 'Notes', 'Bought at the fall sale. Wild in the alley.');
  await choosePhoto(page, 'Library');
  await saveScreenshot(page, 'herd-animal-form-photo', 'Camera');
  await clickButton(page, /^Save$/);
  await saveScreenshot(page, 'herd-list-long-tag', 'All 1');
  await openAnimal(page, LONG_TAG);
  await saveScreenshot(page, 'herd-detail-long-tag', 'Nothing recorded yet');
  await clickButton(page, 'View photo');
  await saveScreenshot(page, 'herd-detail-photo', LONG_TAG);
});

test('animal detail and sale', async ({ page }) => {
  await openSampleAnimal(page, '14');
  await saveScreenshot(page, 'herd-detail', 'Do not sell');
  await clickButton(page, 'Mark sold');
  await saveScreenshot(page, 'herd-status-form', 'Sale date');
  await clickButton(page, /^Save$/);
  await saveScreenshot(page, 'herd-status-form-warning', 'still in withdrawal');
  await clickButton(page, 'Sell anyway');
  await saveScreenshot(page, 'herd-detail-sold', 'Return to herd');
});

test('treatment form', async ({ page }) => {
  await openSampleAnimal(page, '9');
  await clickButton(page, 'Add treatment');
  await saveScreenshot(page, 'herd-treatment-form', 'Route');
  await clickButton(page, 'Oxytetracycline');
  await saveScreenshot(page, 'herd-treatment-form-filled', 'Meat clear date');
});

test('calving form', async ({ page }) => {
  await openSampleAnimal(page, 'A12');
  await clickButton(page, 'Add calving');
  await saveScreenshot(page, 'herd-calving-form', 'Calf sex');
});

test('delete step', async ({ page }) => {
  await openSampleAnimal(page, '14');
  await clickButton(page, 'Edit');
  await clickButton(page, /^Dam:/);
  await saveScreenshot(page, 'herd-animal-form-dam', 'born 20');
  await clickButton(page, 'Close');
  await clickButton(page, 'Delete animal');
  await saveScreenshot(page, 'herd-animal-form-delete', 'cannot be undone');
});
