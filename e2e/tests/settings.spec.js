const { createClub } = require('../support/accounts');
const { expect, pressButton, test } = require('../support/phone');

test('acceptance check 12: switching the language translates every screen without a restart', async ({
  openPhone,
}) => {
  const { organizer } = await createClub();
  const page = await openPhone(organizer, '/profile');
  await expect(page).toHaveTitle('Profile');
  await pressButton(page, 'Settings');

  await pressButton(page, 'Language');
  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
  await pressButton(page, 'Zurück');
  await expect(page.getByText(/^Mitglied seit/)).toBeVisible();
  await pressButton(page, 'Zurück');
  await expect(page.getByRole('tab', { name: 'Start' })).toBeVisible();
  await expect.poll(async () => (await organizer.get('/users/me')).locale).toBe('de');
});
