const { randomUUID } = require('node:crypto');
const { createAccount } = require('../support/accounts');
const { signInWithPassword, signInWithProvider, waitForMail } = require('../support/auth');
const { expect, pickDate, pressButton, test } = require('../support/phone');

const NEW_PASSWORD = 'another long password';

test('an identity signs up through the OIDC provider, then signs in on another phone', async ({
  openPhone,
}) => {
  const email = `${randomUUID()}@example.org`;
  const firstPhone = await openPhone(null);
  await signInWithProvider(firstPhone, email);
  await pickDate(firstPhone, 'Date of birth', '1995-06-20');
  await pressButton(firstPhone, 'Create account');
  await expect(firstPhone).toHaveTitle('Welcome');

  const secondPhone = await openPhone(null, '/settings');
  await signInWithProvider(secondPhone, email);

  await expect(secondPhone.getByText(email)).toBeVisible();
});

test('a forgotten password is reset through the mailed link', async ({ openPhone }) => {
  const { email } = (await createAccount()).user;
  const page = await openPhone(null);

  await pressButton(page, 'Forgot password?');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Send link');
  await page.goto(`/${(await waitForMail(email)).appPath}`);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await pressButton(page, 'Save password');
  await pressButton(page, 'Done');
  await signInWithPassword(page, email, NEW_PASSWORD);

  await expect(page).toHaveTitle('Welcome');
});

test('changing the password signs out the other phone', async ({ openPhone }) => {
  const account = await createAccount();
  const otherPhone = await openPhone(null);
  await signInWithPassword(otherPhone, account.user.email, account.password);
  await expect(otherPhone).toHaveTitle('Welcome');
  const page = await openPhone(account, '/settings');

  await pressButton(page, 'Change password');
  await page.getByLabel('Current password').fill(account.password);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await pressButton(page, 'Save password');

  await expect(otherPhone).toHaveTitle('SignIn');
  await expect(page).toHaveTitle('Settings');
});
