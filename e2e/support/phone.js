const { test: baseTest, expect } = require('@playwright/test');
const { TEST_SETTINGS } = require('../../dev/stack/settings');

const API_URL_PATTERN = `${TEST_SETTINGS.apiUrl}/**`;
// Chromium logs these for every refused or failed request, which tests cause on purpose.
const NETWORK_LOG_MESSAGE = /^(Failed to load resource|WebSocket connection)/;

/** What the preview's storage stand-ins hold after `account` has signed in. */
const buildStorageState = ({ user, accessToken, refreshToken }) => ({
  cookies: [],
  origins: [
    {
      origin: TEST_SETTINGS.previewUrl,
      localStorage: [
        { name: 'secure:tokens', value: JSON.stringify({ accessToken, refreshToken }) },
        { name: 'storage:persist:auth', value: JSON.stringify({ user: JSON.stringify(user) }) },
      ],
    },
  ],
});

const installAirplaneMode = () =>
  Object.defineProperty(navigator, 'onLine', { get: () => localStorage.airplaneMode !== 'true' });

/** Cuts off the API but not the preview's own files, so `page.reload()` is an offline cold start. */
const setAirplaneMode = async (page, isEnabled) => {
  await (isEnabled
    ? page.route(API_URL_PATTERN, route => route.abort())
    : page.unroute(API_URL_PATTERN));
  await page.evaluate(value => {
    localStorage.airplaneMode = value;
    window.dispatchEvent(new Event(value ? 'offline' : 'online'));
  }, isEnabled);
};

/** Presses the visible button with this name, or a longer one; an open sheet's button wins. */
const pressButton = (page, name) => page.getByRole('button', { name }).last().click();

/** Sets a `DateField` or `TimeField` to `YYYY-MM-DD` or `HH:mm`. */
const pickDate = async (page, label, value) => {
  await pressButton(page, `${label}:`);
  await page.getByTestId('date-picker').fill(value);
  await pressButton(page, 'Done');
};

/** `openPhone(account, path, contextOptions)` opens the app on a new phone; null is signed out. */
const test = baseTest.extend({
  openPhone: async ({ browser }, provideFixture) => {
    const contexts = [];
    const consoleErrors = [];

    await provideFixture(async (account, path = '/', contextOptions = {}) => {
      const context = await browser.newContext({
        storageState: account ? buildStorageState(account) : undefined,
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => consoleErrors.push(error.stack));
      page.on('console', message => {
        if (message.type() === 'error' && !NETWORK_LOG_MESSAGE.test(message.text())) {
          consoleErrors.push(message.text());
        }
      });
      await page.addInitScript(installAirplaneMode);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(consoleErrors).toEqual([]);
  },
});

module.exports = { API_URL_PATTERN, expect, pickDate, pressButton, setAirplaneMode, test };
