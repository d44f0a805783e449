const { createClub } = require('../support/accounts');
const { expect, pressButton, test } = require('../support/phone');
const { getBookLanePath, getSlot } = require('../support/range');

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
