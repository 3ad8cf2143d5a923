import { expect, test } from '@playwright/test';
import { clickButton, openApp, waitForText } from '../support/browserActions';
import { chooseChip, choosePhoto, fillField, openAnimal } from '../support/herdBrowserActions';

test('a rancher adds an animal, treats it, is stopped from selling it, and finds it after a reload', async ({
  page,
}) => {
  await openApp(page, { tab: 'Herd', seed: 'empty' });
  await clickButton(page, 'Add animal');
  await fillField(page, 'Tag', 'A12');
  await chooseChip(page, 'Heifer');
  await clickButton(page, /^Angus$/);
  await choosePhoto(page, 'Camera');
  await clickButton(page, /^Save$/);

  await openAnimal(page, 'A12');
  await clickButton(page, 'Add treatment');
  await fillField(page, 'Product', 'Oxytetracycline');
  await fillField(page, 'Dose', '54');
  await chooseChip(page, 'SC');
  await fillField(page, 'Meat withdrawal', '28');
  await waitForText(page, 'Meat clear date: Nov 19, 2026');
  await clickButton(page, /^Save$/);

  await clickButton(page, 'Mark sold');
  await clickButton(page, /^Save$/);
  await waitForText(page, 'A12 is still in withdrawal');
  await clickButton(page, 'Don’t sell');
  await waitForText(page, 'The sale was not recorded.');

  await openApp(page, { tab: 'Herd' });
  await expect(page.getByRole('button', { name: 'A12, Angus heifer, Meat withdrawal' })).toBeVisible();
  await expect(page.getByLabel('Photo of A12').locator('img')).toHaveAttribute('src', /^data:image\/jpeg/);
});
