const { captureScreen } = require('../support/screenshots');

captureScreen('Profile', { login: 'athlete', link: '/profile' });
captureScreen('EditProfile', { login: 'athlete', link: '/profile/edit' });
captureScreen('Settings', { login: 'athlete', link: '/settings' });
