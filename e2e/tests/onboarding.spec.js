const { randomUUID } = require('node:crypto');
const { createAccount, createClub } = require('../support/accounts');
const { expect, pickDate, pressButton, test } = require('../support/phone');

const signIn = async (page, account) => {
  await page.getByLabel('Email').fill(account.user.email);
  await page.getByLabel('Password').fill(account.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
};

test('a new user signs up and is asked to find a club', async ({ openPhone }) => {
  const page = await openPhone(null);

  await pressButton(page, 'Create an account');
  await page.getByRole('textbox', { name: 'Full name' }).fill('Nina Berger');
  await page.getByRole('textbox', { name: 'Email' }).fill(`${randomUUID()}@example.org`);
  await page.getByRole('textbox', { name: 'Password' }).fill('a long password');
  await pickDate(page, 'Date of birth', '1995-06-20');
  await pressButton(page, 'Create account');

  await expect(page.getByRole('button', { name: 'Join a club' })).toBeVisible();
});

test('creating a club leads to its Home', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());

  await pressButton(page, 'Create a club');
  await page.getByLabel('Club name').fill('Lakeside Rifle Club');
  await pressButton(page, 'Create club');

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(page.getByText('Lakeside Rifle Club')).toBeVisible();
});

test('an invite link opened while signed out joins the club after sign-in', async ({
  openPhone,
}) => {
  const { club } = await createClub();
  const page = await openPhone(null, `/join/${club.inviteCode}`);

  await signIn(page, await createAccount());
  await pressButton(page, 'Join club');

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(page.getByText(club.name)).toBeVisible();
});

test('a link opened while signed out has Home behind it', async ({ openPhone }) => {
  const { organizer } = await createClub();
  const page = await openPhone(null, '/range');

  await signIn(page, organizer);
  await expect(page).toHaveTitle('Range');
  await pressButton(page, 'Back');

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('signing out returns to sign-in, also after a restart', async ({ openPhone }) => {
  const { organizer } = await createClub();
  const page = await openPhone(organizer, '/settings');

  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveTitle('SignIn');
  await page.reload();

  await expect(page).toHaveTitle('SignIn');
});
