const { createClub, createMember } = require('../support/accounts');
const { expect, pressButton, test } = require('../support/phone');
const { getBookingDate, getBookLanePath, getSlot, openRange } = require('../support/range');

test('the organizer of a new club adds lanes and opening hours', async ({ openPhone }) => {
  const { club, organizer } = await createClub();
  const page = await openPhone(organizer, '/range');

  await pressButton(page, 'Add your first lane');
  await page.getByLabel('Number of lanes').fill('3');
  await page.getByLabel('Fee per 30 minutes').fill('4,50');
  await pressButton(page, 'Save');
  await pressButton(page, 'Set opening hours');
  await expect(page.getByRole('switch', { name: 'Monday' })).toBeChecked();
  await pressButton(page, 'Save');
  await expect(page).toHaveTitle('Range');
  await page.goto(getBookLanePath(club));

  await expect(getSlot(page, 'Lane 3')).toHaveText('€4.50');
});

test('an organizer books a slot of the day view for a member', async ({ openPhone }) => {
  const { club, organizer } = await createClub();
  await openRange({ club, organizer });
  await openRange({ club, organizer }, { name: 'Lane 2' });
  await createMember(club, { name: 'Nina Berger' });
  const page = await openPhone(organizer, `/range?date=${getBookingDate(club)}`);

  await pressButton(page, 'Lane 2, 10:00');
  await page.getByRole('radio', { name: 'Nina Berger' }).click();
  await page.getByRole('button', { name: 'Book', exact: true }).click();
  await expect(page).toHaveTitle('BookingDetail');
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Lane 2, 10:00, Nina Berger' })).toBeVisible();
});
