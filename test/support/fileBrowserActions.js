import { readFile } from 'node:fs/promises';
import { clickButton, openApp } from './browserActions';

/** Starts the app with the `scenario` of `openApp`, and opens the row `title` of Settings. */
export async function openSettingsRow(page, title, scenario) {
  await openApp(page, { tab: 'Herd', ...scenario });
  await clickButton(page, 'Settings');
  await clickButton(page, title);
}

/** Presses the button `buttonName`, and answers its file chooser with `content`, given as text or a Buffer. */
export async function chooseFile(page, buttonName, { name, content }) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, buttonName)]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Presses the button `buttonName`, and resolves to the `{ name, content }` of the file that it shares. */
export async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, buttonName)]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}
