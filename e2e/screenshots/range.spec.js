const { createClub } = require('../support/accounts');
const { pressButton } = require('../support/phone');
const { getBookingDate } = require('../support/range');
const { captureScreen } = require('../support/screenshots');

const createOrganizer = async () => (await createClub()).organizer;
const getDayViewPath = ({ club }) => `/range?date=${getBookingDate(club)}`;

captureScreen('Range', { login: 'organizer', link: getDayViewPath, hasStates: true });
captureScreen('Range', {
  name: 'Range-booking',
  login: 'organizer',
  link: getDayViewPath,
  prepare: page => pressButton(page, 'Lane 1, 17:00'),
});
captureScreen('Range', { name: 'Range-lanes', login: 'organizer', link: '/range?tab=lanes' });
captureScreen('Range', { name: 'Range-hours', login: 'organizer', link: '/range?tab=hours' });
captureScreen('Range', { name: 'Range-empty', login: createOrganizer, link: '/range?tab=lanes' });
captureScreen('LaneForm', { login: 'organizer', link: '/range/lane-form' });
captureScreen('OpeningHoursForm', { login: 'organizer', link: '/range/opening-hours' });
captureScreen('BookingPolicyForm', { login: 'organizer', link: '/range/policy' });
captureScreen('LaneBlockList', { login: 'organizer', link: '/range/blocks' });
captureScreen('LaneBlockForm', { login: 'organizer', link: '/range/block-form' });
