const moment = require('moment-timezone');
const { createClub, createMember } = require('../support/accounts');
const { saveLicense, verifyLicense } = require('../support/documents');
const { expect, pressButton, test } = require('../support/phone');
const {
  bookSlot,
  createBooking,
  getBookLanePath,
  getSlot,
  openRange,
} = require('../support/range');

test('acceptance check 2: a slot that was taken meanwhile is refused', async ({ openPhone }) => {
  const { club, organizer } = await createClub();
  const lane = await openRange({ club, organizer });
  const page = await openPhone(await createMember(club), getBookLanePath(club));
  await expect(getSlot(page)).toBeVisible();
  await createBooking(organizer, club, lane, '10:00');

  await bookSlot(page, 'Lane 1', '10:00');

  await expect(page.getByText('Someone has just taken this time')).toBeVisible();
  await expect(page.getByLabel('Lane 1, 10:00')).toHaveText('Booked');
});

test('acceptance check 3: an expired license greys out a licensed lane', async ({ openPhone }) => {
  const { club, organizer } = await createClub();
  await openRange({ club, organizer }, { rules: [{ kind: 'licensed' }] });
  const athlete = await createMember(club);
  const expiresOn = moment.tz(club.timezone).subtract(1, 'day').format('YYYY-MM-DD');
  await verifyLicense(organizer, club, await saveLicense(athlete, club, { expiresOn }));

  const page = await openPhone(athlete, getBookLanePath(club));

  await expect(page.getByText('License expired')).toBeInViewport();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

test('two consecutive free slots become one confirmed booking', async ({ openPhone }) => {
  const { club, organizer } = await createClub();
  await openRange({ club, organizer });
  const page = await openPhone(await createMember(club), getBookLanePath(club));

  await getSlot(page, 'Lane 1', '10:00').click();
  await bookSlot(page, 'Lane 1', '10:30');
  await expect(page).toHaveTitle('BookingDetail');
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Lanes' }).click();

  await expect(page.getByRole('button', { name: /10:00–11:00 Lane 1.*Confirmed/ })).toBeVisible();
});

test('lane names and times stay pinned while a grid of 40 lanes scrolls', async ({ openPhone }) => {
  const { club, organizer } = await createClub();
  await openRange({ club, organizer });
  await organizer.post(`/clubs/${club.id}/lanes`, {
    names: Array.from({ length: 39 }, (_, index) => `Lane ${index + 2}`),
    discipline: 'air_rifle_10m',
  });
  const page = await openPhone(organizer, getBookLanePath(club));
  await getSlot(page, 'Lane 2').hover();
  await expect(getSlot(page, 'Lane 40')).toHaveCount(0);

  await page.mouse.wheel(5000, 0);
  await getSlot(page, 'Lane 40', '20:30').scrollIntoViewIfNeeded();

  await expect(page.getByText('Lane 40', { exact: true })).toBeInViewport();
  await expect(page.getByText('20:30', { exact: true })).toBeInViewport();
});
