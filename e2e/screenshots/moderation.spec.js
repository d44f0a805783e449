const { createClub } = require('../support/accounts');
const { captureScreen } = require('../support/screenshots');

captureScreen('ModerationQueue', { login: 'organizer', link: '/moderation', hasStates: true });
captureScreen('ModerationQueue', {
  name: 'ModerationQueue-empty',
  login: async () => (await createClub()).organizer,
  link: '/moderation',
});
captureScreen('ReportContent', { login: 'athlete', link: '/report-content' });
captureScreen('BlockedPeople', { login: 'athlete', link: '/blocked-people' });
