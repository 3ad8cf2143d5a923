import { expect, test } from '@playwright/test';
import { clickButton, openApp, waitForText } from '../support/browserActions';
import { SPOKEN_OFFER, typeOffer } from '../support/offerActions';

test('offline, one tap and typing give the offer’s total beside the stored barn price', async ({ page }) => {
  await openApp(page, { tab: 'Forecast' });
  await waitForText(page, /lb steers/);
  await openApp(page, { offline: '' });

  await clickButton(page, 'Check an offer');
  await expect(page.getByLabel('Base price')).toBeFocused();
  await typeOffer(page, SPOKEN_OFFER);

  await expect(page.getByText('$234,436').first()).toBeInViewport();
  await expect(page.getByText(/^\$[\d,]+ (over|under) the Oct 21 sale$/)).toBeInViewport();
});

test('the answer stays in view in the space that a small phone’s keyboard leaves', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 330 });
  await openApp(page, { seed: 'empty', offline: '' });

  await clickButton(page, 'Check an offer');
  await typeOffer(page, SPOKEN_OFFER);

  await expect(page.getByLabel('Deductions')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('$234,436')).toBeInViewport({ ratio: 1 });
});
