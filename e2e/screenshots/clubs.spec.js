const { createAccount, createClub } = require('../support/accounts');
const { pressButton } = require('../support/phone');
const { captureScreen } = require('../support/screenshots');

captureScreen('Welcome', { login: createAccount, link: '/' });
captureScreen('JoinClub', { login: createAccount, link: '/join' });
captureScreen('CreateClub', { login: createAccount, link: '/clubs/new' });
captureScreen('CreateClub', {
  name: 'CreateClub-timezone',
  login: createAccount,
  link: '/clubs/new',
  prepare: (page, t) => pressButton(page, t('clubs:create.timezone')),
});
captureScreen('ClubSettings', { login: 'organizer', link: '/club-settings' });
captureScreen('ClubForm', { login: 'organizer', link: '/club-settings/details' });
captureScreen('CertificationTypes', { login: 'organizer', link: '/certification-types' });
captureScreen('CertificationTypes', {
  name: 'CertificationTypes-empty',
  login: async () => (await createClub()).organizer,
  link: '/certification-types',
});
captureScreen('Home', {
  name: 'ClubSwitcher',
  login: 'athlete',
  link: '/',
  prepare: (page, t, account) => pressButton(page, account.club.name),
});
