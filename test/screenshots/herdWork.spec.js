import { test } from '@playwright/test';
import { clickButton, openApp, saveScreenshot, waitForText } from '../support/browserActions';
import { chooseChip, fillField } from '../support/herdBrowserActions';

const CALVING_TIME = '2027-03-24T06:10:00-06:00';

const toggleCheckbox = (page, name) => page.getByRole('checkbox', { name }).first().click();

async function chooseProducts(page) {
  await openApp(page, { tab: 'Herd' });
  await clickButton(page, 'Treat group');
  await toggleCheckbox(page, /7-way/);
  await toggleCheckbox(page, /Ivermectin/);
}

test('group treatment', async ({ page }) => {
  await chooseProducts(page);
  await saveScreenshot(page, 'herdwork-group-products', '2 chosen');
  await clickButton(page, 'Edit 7-way');
  await saveScreenshot(page, 'herdwork-group-product-form', 'Use this product');
  await clickButton(page, 'Use this product');
  await clickButton(page, 'Pick animals');
  await toggleCheckbox(page, /^Calves/);
  await clickButton(page, 'Select all');
  await saveScreenshot(page, 'herdwork-group-animals', 'Clear all');
  await clickButton(page, 'Review');
  await saveScreenshot(page, 'herdwork-group-review', 'To treat');
  await clickButton(page, /^Treat \d/);
  await saveScreenshot(page, 'herdwork-group-saved', 'animals treated');
});

test('chute', async ({ page }) => {
  await chooseProducts(page);
  await clickButton(page, 'Chute mode');
  await toggleCheckbox(page, /Bull calves/);
  await saveScreenshot(page, 'herdwork-chute-setup', 'Working calves');
  await clickButton(page, 'Start the chute');
  await saveScreenshot(page, 'herdwork-chute-empty', 'Type a tag');
  for (const tag of ['9', '14', '19']) {
    await fillField(page, 'Tag', tag);
    await clickButton(page, `Confirm ${tag}`);
    await waitForText(page, `${tag} saved`);
  }
  await saveScreenshot(page, 'herdwork-chute-saved', '19 saved');
  for (const [tag, state, expectedText] of [
    ['24', 'match', 'Confirm 24'],
    ['B3', 'bull', 'Stays a bull'],
    ['14', 'repeat', 'Already through'],
    ['12', 'unknown', 'Tag 12 is not'],
  ]) {
    await fillField(page, 'Tag', tag);
    await saveScreenshot(page, `herdwork-chute-${state}`, expectedText);
  }
  await openApp(page, { tab: 'Herd', now: '2026-10-23T08:00:00-06:00' });
  await saveScreenshot(page, 'herdwork-shortcuts-resume', 'Resume the chute');
  await clickButton(page, 'Resume the chute');
  await saveScreenshot(page, 'herdwork-chute-next-day', 'When are the next');
});

test('chute with a partial repeat and an unrecorded calf', async ({ page }) => {
  await openApp(page, { tab: 'Herd' });
  await clickButton(page, 'Treat group');
  await toggleCheckbox(page, /7-way/);
  await clickButton(page, 'Pick animals');
  await fillField(page, 'Search tag or breed', 'A10');
  await toggleCheckbox(page, /^A10,/);
  await clickButton(page, 'Review');
  await clickButton(page, /^Treat \d/);
  await waitForText(page, '1 animal treated');
  await chooseProducts(page);
  await clickButton(page, 'Chute mode');
  await toggleCheckbox(page, /Working calves/);
  await toggleCheckbox(page, /Bull calves/);
  await clickButton(page, 'Start the chute');
  await fillField(page, 'Tag', 'A10');
  await chooseChip(page, 'Bull');
  await saveScreenshot(page, 'herdwork-chute-new-calf', 'Add her calf');
  await clickButton(page, /^A10 /);
  await saveScreenshot(page, 'herdwork-chute-partial-repeat', 'Gets only');
});

test('calving', async ({ page }) => {
  await openApp(page, { tab: 'Herd', now: CALVING_TIME });
  await clickButton(page, 'Calving');
  await saveScreenshot(page, 'herdwork-calving-empty', 'Calf sex');
  await fillField(page, 'Dam’s tag', '8888');
  await clickButton(page, /^Save$/);
  await saveScreenshot(page, 'herdwork-calving-errors', 'Not saved');
  await fillField(page, 'Dam’s tag', 'A10');
  await chooseChip(page, 'Bull');
  await saveScreenshot(page, 'herdwork-calving-filled', 'Left blank');
  await clickButton(page, /^Save$/);
  await saveScreenshot(page, 'herdwork-calving-saved', 'Saved for A10');
  await clickButton(page, 'Add twin');
  await saveScreenshot(page, 'herdwork-calving-twin', 'Twin of');
  await clickButton(page, 'Season');
  await saveScreenshot(page, 'herdwork-season-calved', '2027 season');
  await page.getByRole('tab', { name: 'Not yet' }).click();
  await saveScreenshot(page, 'herdwork-season-waiting', 'Last calved');
  await page.getByRole('tab', { name: 'Losses' }).click();
  await saveScreenshot(page, 'herdwork-season-losses', /born dead/);
});

test('shipping', async ({ page }) => {
  await openApp(page, { tab: 'Herd' });
  await clickButton(page, /^Ship$/);
  await toggleCheckbox(page, /^9,/);
  await toggleCheckbox(page, /^19,/);
  await toggleCheckbox(page, /^In withdrawal/);
  await clickButton(page, 'Select all');
  await saveScreenshot(page, 'herdwork-shipping-animals', 'not shown');
  await clickButton(page, 'Review');
  await saveScreenshot(page, 'herdwork-shipping-blocked', 'Remove or confirm');
  await clickButton(page, 'Remove A12');
  await toggleCheckbox(page, 'Ship anyway');
  await fillField(page, 'Buyer', 'Yellowstone Feeders');
  await saveScreenshot(page, 'herdwork-shipping-confirmed', 'shipping in withdrawal');
  await clickButton(page, 'Mark 3 head sold');
  await saveScreenshot(page, 'herdwork-load', 'Share load sheet');
  await openApp(page, { tab: 'Herd' });
  await clickButton(page, /^Ship$/);
  await clickButton(page, 'Past loads');
  await saveScreenshot(page, 'herdwork-load-list', 'Yellowstone Feeders');
});
