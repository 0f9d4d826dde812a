const { defineConfig } = require('@playwright/test');
const { existsSync } = require('node:fs');
const path = require('node:path');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap(directory =>
        CHROMIUM_NAMES.map(name => path.join(directory, name)),
      )
      .find(existsSync);
  if (!executablePath) {
    throw new Error('chromium is not on PATH and CHROMIUM_PATH is not set');
  }
  return executablePath;
}

module.exports = defineConfig({
  globalSetup: './tests/support/browser/globalSetup.js',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 180000,
  expect: { timeout: 20000 },
  use: {
    actionTimeout: 20000,
    hasTouch: true,
    isMobile: true,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'tests/screenshots' },
  ],
});
