const { TEST_SETTINGS } = require('../../dev/stack/settings');
const { expect, pressButton } = require('./phone');

/** Resolves to the newest `{subject, text, appPath}` that the local SMTP server has for `address`. */
const waitForMail = async address => {
  const findMail = async () => {
    const response = await fetch(`${TEST_SETTINGS.inboxUrl}/messages`);
    return (await response.json()).find(message => message.to === address);
  };
  await expect.poll(findMail, { timeout: 60_000 }).toBeDefined();
  return findMail();
};

const signInWithPassword = async (page, email, password) => {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
};

const signInWithProvider = async (page, email) => {
  const pendingPopup = page.waitForEvent('popup');
  await pressButton(page, TEST_SETTINGS.environment.OIDC_PROVIDER_NAME);
  const popup = await pendingPopup;
  await popup.getByLabel('Email').fill(email);
  await Promise.all([
    popup.waitForEvent('close'),
    popup.getByRole('button', { name: 'Sign in' }).click({ noWaitAfter: true }),
  ]);
};

module.exports = { signInWithPassword, signInWithProvider, waitForMail };
