const { captureScreen } = require('../support/screenshots');

const link = '/settings/delete-account';

captureScreen('DeleteAccount', { login: 'athlete', link });
captureScreen('DeleteAccount', { name: 'DeleteAccount-organizer', login: 'organizer', link });
