const { execSync } = require('node:child_process');
const { defineConfig } = require('@playwright/test');
const { TEST_SETTINGS } = require('./dev/stack/settings');

const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser || command -v google-chrome', {
    encoding: 'utf8',
  }).trim();

module.exports = defineConfig({
  projects: [
    { name: 'tests', testDir: 'e2e/tests' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', workers: 1, timeout: 600_000 },
  ],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: TEST_SETTINGS.previewUrl,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    colorScheme: 'dark',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  webServer: {
    command: 'mkdir -p .cache && node dev/stack/startTest.js > .cache/e2e.log',
    url: TEST_SETTINGS.previewUrl,
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 3000 },
  },
});
