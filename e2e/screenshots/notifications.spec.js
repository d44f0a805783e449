const { createAccount } = require('../support/accounts');
const { captureScreen } = require('../support/screenshots');

captureScreen('Notifications', { login: 'athlete', link: '/notifications', hasStates: true });
captureScreen('Notifications', {
  name: 'Notifications-empty',
  login: createAccount,
  link: '/notifications',
});
captureScreen('NotificationSettings', {
  login: 'athlete',
  link: '/settings/notifications?notifications=denied',
});
