import { expect, test } from '@playwright/test';

const LAYOUT_DELAY_MS = 200;
const PREVIEW_TIME = '2026-10-22T09:30:00-06:00';

/**
 * Opens the dev entry at the time `now`, then `tab`. The other options form the query string that
 * `dev/browser/urlScenario.js` reads. Storage persists between calls on one `page`.
 */
export async function openApp(page, { tab, now = PREVIEW_TIME, ...scenario } = {}) {
  const { fontScale = 1 } = test.info().project.metadata;
  await page.clock.setSystemTime(now);
  await page.goto(`/?${new URLSearchParams({ ...scenario, ...(fontScale > 1 && { fontScale }) })}`);
  await expect(page.getByLabel('Markets tab')).toBeVisible();
  if (tab) await openTab(page, tab);
}

export function openTab(page, name) {
  return page.getByLabel(`${name} tab`).click();
}

export function clickButton(page, name) {
  return page.getByRole('button', { name }).click();
}

/** Waits for the first visible element with `text`. */
export function waitForText(page, text) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

/** Writes screenshots/<project>/<name>.png once `expectedText` is visible. */
export async function saveScreenshot(page, name, expectedText) {
  await waitForText(page, expectedText);
  // A chart is drawn at a default width until its first layout event.
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({
    path: `screenshots/${test.info().project.name}/${name}.png`,
    animations: 'disabled',
  });
}
