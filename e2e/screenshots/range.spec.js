const { createClub } = require('../support/accounts');
const { captureScreen } = require('../support/screenshots');

captureScreen('Range', { login: 'organizer', link: '/range', hasStates: true });
captureScreen('Range', {
  name: 'Range-empty',
  login: async () => (await createClub()).organizer,
  link: '/range',
});
captureScreen('LaneForm', { login: 'organizer', link: '/range/lane-form' });
