import { clickButton } from './browserActions';

const PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 80 60" style="display:block">
<path fill="#bfdcf2" d="M0 0h80v60H0z"/><path fill="#8496ad" d="M0 30 16 16l12 9 14-13 20 16 18-8v20H0z"/>
<path fill="#a9b75c" d="M0 34h80v26H0z"/><g fill="#24201e"><rect x="16" y="24" width="38" height="19" rx="6"/>
<path d="M18 38h4v15h-4zM24 38h4v14h-4zM43 38h4v14h-4zM49 38h4v15h-4z"/><rect x="52" y="21" width="11" height="15" rx="5"/>
<rect x="47" y="22" width="21" height="4" rx="2"/></g><path fill="#f5d90a" d="M64 25h3v4h-3z"/></svg>`;

/** Presses the photo button `name`, and answers the file chooser with a drawing of a cow. */
export async function choosePhoto(page, name) {
  const drawingPage = await page.context().newPage();
  await drawingPage.setContent(PHOTO_SVG);
  const buffer = await drawingPage.locator('svg').screenshot();
  await drawingPage.close();

  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, name)]);
  await fileChooser.setFiles({ name: 'cow.png', mimeType: 'image/png', buffer });
  await page.getByLabel('Animal photo').waitFor();
}

export function fillField(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export function chooseChip(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function openAnimal(page, tag) {
  return clickButton(page, new RegExp(`^${tag}, `));
}
