const { createClub, createMember } = require('../support/accounts');
const { expect, pressButton, test } = require('../support/phone');
const { createWaiver } = require('../support/waivers');

test('a notification arrives live, opens its screen and is then read', async ({ openPhone }) => {
  const { club, organizer } = await createClub();
  const page = await openPhone(await createMember(club), '/notifications');
  await expect(page.getByText('all caught up')).toBeVisible();
  await page.waitForLoadState('networkidle');

  await createWaiver(organizer, club);
  await expect(page.getByTestId('system-notification')).toBeVisible();
  await pressButton(page, 'Unread · Waiver to sign');

  await expect(page).toHaveTitle('WaiverList');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Waiver to sign/ })).toBeVisible();
});

test('pressing a notification of the scripted push service opens its link', async ({
  openPhone,
}) => {
  const page = await openPhone((await createClub()).organizer, '/?push=scripted');
  await expect(page).toHaveTitle('Home');

  await page.getByTestId('system-notification').first().dispatchEvent('click');

  await expect(page).toHaveTitle('WaiverList');
});
