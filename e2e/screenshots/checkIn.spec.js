const { createClub, signInToDemoClub } = require('../support/accounts');
const { captureScreen } = require('../support/screenshots');

captureScreen('CheckInDesk', { login: 'organizer', link: '/check-in', hasStates: true });
captureScreen('CheckInDesk', {
  name: 'CheckInDesk-athlete',
  login: 'organizer',
  link: async () => `/check-in/${(await signInToDemoClub('athlete')).user.id}`,
});
captureScreen('CheckInDesk', {
  name: 'CheckInDesk-empty',
  login: async () => (await createClub()).organizer,
  link: '/check-in',
});
captureScreen('RangePass', { login: 'athlete', link: '/range-pass', hasStates: true });
captureScreen('RangeLog', { login: 'organizer', link: '/range-log' });
