const { existsSync } = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

/** Playwright's launch options for the system's Chromium, without its background requests. */
function getChromiumOptions(extraArguments = []) {
  const args = ['--disable-background-networking', '--disable-component-update', '--disable-sync'];
  return { executablePath: findChromium(), args: [...args, ...extraArguments] };
}

module.exports = { getChromiumOptions };
