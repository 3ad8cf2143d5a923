import { expect, test } from '@playwright/test';
import { clickButton, openApp, waitForText } from '../support/browserActions';
import { downloadFile } from '../support/fileBrowserActions';
import { chooseChip, fillField } from '../support/herdBrowserActions';

const TAB_BAR_HEIGHT = 60;
const NUMBER_PAD_HEIGHT = 216;

/** The viewport that a phone leaves above its number pad, which covers the tab bar. */
const getViewportAboveKeyboard = (width, height) => ({
  width,
  height: height - NUMBER_PAD_HEIGHT + TAB_BAR_HEIGHT,
});

async function startChute(page) {
  await openApp(page, { tab: 'Herd' });
  await clickButton(page, 'Treat group');
  await page.getByRole('checkbox', { name: '7-way' }).click();
  await clickButton(page, 'Chute mode');
  await clickButton(page, 'Start the chute');
  await expect(page.getByRole('textbox', { name: 'Tag', exact: true })).toBeFocused();
}

/** Types with the keyboard alone, so it fails unless the tag input has focus. */
async function confirmTag(page, tag) {
  await page.keyboard.type(tag);
  await clickButton(page, `Confirm ${tag}`);
  await waitForText(page, `${tag} saved`);
}

test('cows go through the chute across a reload, and ship with their withdrawal on the load sheet', async ({
  page,
}) => {
  await startChute(page);
  await confirmTag(page, '9');
  await confirmTag(page, '19');

  await openApp(page, { tab: 'Herd' });
  await clickButton(page, 'Resume the chute');
  await expect(page.getByLabel('2 head done')).toBeVisible();
  await clickButton(page, 'Undo 19');
  await clickButton(page.getByTestId('dialog'), 'Undo 19');
  await waitForText(page, '19 undone');
  await clickButton(page, /^Finish$/);
  await clickButton(page, 'Finish session');
  await clickButton(page, 'Back to the herd');

  await clickButton(page, /^Ship$/);
  for (const name of [/^9,/, /^19,/]) await page.getByRole('checkbox', { name }).click();
  await clickButton(page, 'Review 2 animals');
  await expect(page.getByRole('button', { name: 'Remove or confirm 1 first' })).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Ship anyway' }).click();
  await clickButton(page, 'Mark 2 head sold');

  const sheet = String((await downloadFile(page, 'Share load sheet')).content);
  expect(sheet).toMatch(/^9,Cow,.*Meat withdrawal through 2026-11-12,7-way clostridial,2026-10-22/m);
  expect(sheet).toMatch(/^19,Cow,.*,Clear,/m);
});

test('the matched animal and Confirm fit above the keyboard of the smallest phone', async ({ page }) => {
  await startChute(page);
  await page.setViewportSize(getViewportAboveKeyboard(320, 568));
  await page.keyboard.type('9');
  await expect(page.getByLabel(/^9, Angus cow/).filter({ visible: true })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Confirm 9' })).toBeInViewport({ ratio: 1 });
});

test('the dam, the calf’s sex and Save fit above the keyboard of a small phone', async ({ page }) => {
  await page.setViewportSize(getViewportAboveKeyboard(375, 667));
  await openApp(page, { tab: 'Herd' });
  await clickButton(page, 'Calving');
  await fillField(page, 'Dam’s tag', 'A10');
  await expect(page.getByRole('radio', { name: 'Heifer' })).toBeInViewport({ ratio: 1 });
  await chooseChip(page, 'Heifer');
  await clickButton(page, /^Save$/);
  await waitForText(page, 'Heifer calf A10-26');
  await expect(page.getByRole('textbox', { name: 'Dam’s tag' })).toBeFocused();
});
