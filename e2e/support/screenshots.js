const fs = require('node:fs');
const path = require('node:path');
const { createInstance } = require('i18next');
const { ROOT_DIRECTORY } = require('../../dev/stack/settings');
const { signInToDemoClub } = require('./accounts');
const { API_URL_PATTERN, expect, setAirplaneMode, test } = require('./phone');

const SMALL_GERMAN_PHONE = { locale: 'de-DE', viewport: { width: 320, height: 640 } };
const SESSION_RESPONSE = /\/(memberships|disciplines|users\/me)$/;
// SCREENSHOT_SETS=themes limits a run to some of the sets.
const SELECTED_SETS = process.env.SCREENSHOT_SETS?.split(',') ?? ['themes', 'german', 'states'];

const loadTranslator = language => {
  const directory = path.join(ROOT_DIRECTORY, 'src/i18n/locales', language);
  const namespaces = fs
    .readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => [path.parse(fileName).name, require(path.join(directory, fileName))]);
  return createInstance().init({
    lng: language,
    resources: { [language]: Object.fromEntries(namespaces) },
    defaultNS: 'common',
    interpolation: { escapeValue: false },
  });
};

const waitUntilLoaded = async page => {
  await expect(page.locator('[aria-busy="true"]:visible')).toHaveCount(0);
  await page.waitForLoadState('networkidle');
  await page.waitForFunction(
    () => document.fonts.status === 'loaded' && [...document.images].every(image => image.complete),
  );
};

const clearScreenResponses = page =>
  page.evaluate(
    sessionResponse =>
      Object.keys(localStorage)
        .filter(key => key.startsWith('storage:response:') && !sessionResponse.test(key))
        .forEach(key => localStorage.removeItem(key)),
    SESSION_RESPONSE,
  );

const captureStates = async (page, route, saveImage) => {
  const restartApp = async () => {
    await page.reload();
    await expect(page).toHaveTitle(route);
  };

  await setAirplaneMode(page, true);
  await restartApp();
  await waitUntilLoaded(page);
  await saveImage('offline');

  await page.evaluate(() => localStorage.removeItem('airplaneMode'));
  await page.route(API_URL_PATTERN, request => request.fulfill({ status: 500, json: {} }));
  await clearScreenResponses(page);
  await restartApp();
  await waitUntilLoaded(page);
  await saveImage('error');

  await page.route(API_URL_PATTERN, () => {});
  await restartApp();
  await saveImage('loading');
};

/**
 * Declares the screenshots of one route: `screenshots/<spec file>/<name>.<variant>.png`.
 *
 * - `login`: a demo login, a function that resolves to an account, or null for signed out.
 * - `link`: the deep link path, or `async account => path`.
 * - `prepare(page, t, account)`: steps after loading; `t` translates `namespace:key`.
 * - `hasStates`: also capture the offline, error and loading states.
 */
const captureScreen = (route, { name = route, login, link, prepare, hasStates = false }) => {
  const openScreen = async (openPhone, language, contextOptions) => {
    const account = typeof login === 'string' ? await signInToDemoClub(login) : await login?.();
    const page = await openPhone(
      account,
      typeof link === 'function' ? await link(account) : link,
      contextOptions,
    );
    await waitUntilLoaded(page);
    await prepare?.(page, await loadTranslator(language), account);
    await expect(page).toHaveTitle(route);
    await waitUntilLoaded(page);
    const directory = path.join(
      ROOT_DIRECTORY,
      'screenshots',
      path.basename(test.info().titlePath[0], '.spec.js'),
    );
    return {
      page,
      saveImage: variant =>
        page.screenshot({ path: path.join(directory, `${name}.${variant}.png`) }),
    };
  };

  test(`${name} in both themes`, async ({ openPhone }) => {
    const { page, saveImage } = await openScreen(openPhone, 'en');
    await saveImage('dark');
    await page.emulateMedia({ colorScheme: 'light' });
    await page.evaluate(
      () =>
        new Promise(resolve =>
          requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 1000 })),
        ),
    );
    await saveImage('light');
    if (hasStates && SELECTED_SETS.includes('states')) {
      await captureStates(page, route, saveImage);
    }
  });

  if (SELECTED_SETS.includes('german')) {
    test(`${name} at 320 pt in German`, async ({ openPhone }) => {
      const { saveImage } = await openScreen(openPhone, 'de', SMALL_GERMAN_PHONE);
      await saveImage('german');
    });
  }
};

module.exports = { captureScreen };
