const fs = require('node:fs');
const { createAccount, createClub } = require('../support/accounts');
const { expect, pressButton, test } = require('../support/phone');

test('a user without a club exports their data', async ({ openPhone }) => {
  const account = await createAccount();
  const page = await openPhone(account, '/settings');
  const pendingDownload = page.waitForEvent('download');

  await pressButton(page, 'Export my data');

  const { sections } = JSON.parse(fs.readFileSync(await (await pendingDownload).path()));
  expect(sections.account.profile.email).toBe(account.user.email);
});

test('the last organizer archives the club and deletes their account', async ({ openPhone }) => {
  const { organizer } = await createClub();
  const page = await openPhone(organizer, '/profile');
  await expect(page).toHaveTitle('Profile');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');

  await pressButton(page, 'Archive club');
  await page.getByRole('dialog').getByRole('button', { name: 'Archive club' }).click();
  await page.getByLabel('Confirm with your password').fill(organizer.password);
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete permanently');

  await expect(page).toHaveTitle('SignIn');
  await expect(organizer.get('/users/me')).rejects.toThrow('401');
});
