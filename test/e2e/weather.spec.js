import { expect, test } from '@playwright/test';
import { clickButton, openApp, waitForText } from '../support/browserActions';

test('a winter storm read at the house is still there offline the next morning', async ({ page }) => {
  await openApp(page, { tab: 'Weather', now: '2027-01-14T13:30:00-07:00' });
  await clickButton(page, 'Use my location');
  await waitForText(page, 'Near Billings, MT');

  await openApp(page, { tab: 'Weather', now: '2027-01-15T07:00:00-07:00', location: 'granted', offline: '' });
  await waitForText(page, 'Offline — showing data from Jan 14');
  await waitForText(page, 'Near Billings, MT');
  await waitForText(page, 'Friday Night');
  await expect(page.getByText('Tonight')).toHaveCount(0);

  await clickButton(page, 'Winter Storm Warning until Fri 6 PM');
  await waitForText(page, 'dangerous to young livestock');
});
