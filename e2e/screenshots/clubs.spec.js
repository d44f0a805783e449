const { createAccount } = require('../support/accounts');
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
