const { defineConfig } = require('@playwright/test');
const { getChromiumOptions } = require('./scripts/chromiumOptions');

const port = Number(process.env.PREVIEW_PORT ?? 8765);

function createScreenshotProject(name, viewport, fontScale = 1) {
  return { name, testDir: 'test/screenshots', use: { viewport }, metadata: { fontScale } };
}

module.exports = defineConfig({
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    timezoneId: 'America/Denver',
    actionTimeout: 15_000,
    launchOptions: getChromiumOptions(),
  },
  webServer: {
    command: `node scripts/previewServer.js ${port}`,
    url: `http://127.0.0.1:${port}`,
  },
  projects: [
    { name: 'journeys', testDir: 'test/e2e', use: { viewport: { width: 390, height: 844 } } },
    createScreenshotProject('phone', { width: 390, height: 844 }),
    createScreenshotProject('narrow', { width: 320, height: 1400 }),
    createScreenshotProject('large-text', { width: 390, height: 1800 }, 2),
    createScreenshotProject('tall', { width: 390, height: 1800 }),
  ],
});
