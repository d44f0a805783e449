const { captureScreen } = require('../support/screenshots');

captureScreen('SignIn', { login: null, link: '/sign-in' });
captureScreen('SignUp', { login: null, link: '/sign-up' });
captureScreen('Settings', { login: 'athlete', link: '/settings' });
