const moment = require('moment-timezone');
const { randomUUID } = require('node:crypto');

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
// Far enough ahead that a cancellation is refunded under the default policy.
const BOOKING_DAY_OFFSET = 3;

/** Opens the range daily from 09:00 to 21:00 and returns its new lane, by default a free Lane 1. */
const openRange = async ({ club, organizer }, laneValues = {}) => {
  await organizer.put(`/clubs/${club.id}/opening-hours`, {
    periods: WEEKDAYS.map(weekday => ({ weekday, opensAt: '09:00', closesAt: '21:00' })),
  });
  return organizer.post('/lanes', {
    clubId: club.id,
    name: 'Lane 1',
    discipline: 'air_rifle_10m',
    ...laneValues,
  });
};

const getBookingDate = club =>
  moment.tz(club.timezone).add(BOOKING_DAY_OFFSET, 'days').format('YYYY-MM-DD');

/** The link to Book a lane on the date that `createBooking` uses. */
const getBookLanePath = club => `/book-lane?date=${getBookingDate(club)}`;

/** Books the 30 minutes from `clockTime` through the API. */
const createBooking = (account, club, lane, clockTime = '10:00') => {
  const start = moment.tz(`${getBookingDate(club)}T${clockTime}`, club.timezone);
  return account.post('/bookings', {
    id: randomUUID(),
    laneId: lane.id,
    start: start.toISOString(),
    end: start.clone().add(30, 'minutes').toISOString(),
  });
};

/** Locates a free slot. `clockTime` is 10:00 to 11:30, which read the same on a 12-hour clock. */
const getSlot = (page, laneName = 'Lane 1', clockTime = '10:00') =>
  page.getByRole('checkbox', { name: `${laneName}, ${clockTime}` });

/** Selects a slot and submits it. A free lane leads to BookingDetail, any other to Checkout. */
const bookSlot = async (page, laneName, clockTime) => {
  await getSlot(page, laneName, clockTime).click();
  await page.getByRole('button', { name: /^(Book|Continue)$/ }).click();
};

module.exports = { bookSlot, createBooking, getBookingDate, getBookLanePath, getSlot, openRange };
