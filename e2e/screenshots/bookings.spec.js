const { createClub } = require('../support/accounts');
const { getBookLanePath, getSlot } = require('../support/range');
const { captureScreen } = require('../support/screenshots');

const createOrganizer = async () => (await createClub()).organizer;

captureScreen('BookLane', {
  login: 'organizer',
  link: ({ club }) => getBookLanePath(club),
  prepare: async page => {
    await getSlot(page, 'Lane 1', '18:00').click();
    await getSlot(page, 'Lane 1', '18:30').click();
  },
  hasStates: true,
});
captureScreen('BookLane', {
  name: 'BookLane-ineligible',
  login: 'athlete',
  link: ({ club }) => getBookLanePath(club),
});
captureScreen('BookLane', { name: 'BookLane-guardian', login: 'guardian', link: '/book-lane' });
captureScreen('BookLane', { name: 'BookLane-empty', login: createOrganizer, link: '/book-lane' });
captureScreen('Lanes', { login: 'athlete', link: '/lanes', hasStates: true });
captureScreen('Lanes', { name: 'Lanes-empty', login: createOrganizer, link: '/lanes' });
captureScreen('BookingDetail', {
  login: 'athlete',
  link: async ({ club, get }) => {
    const { items } = await get(`/clubs/${club.id}/bookings`);
    return `/bookings/${items.at(-2).id}`;
  },
});
