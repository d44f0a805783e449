const { captureScreen } = require('../support/screenshots');

captureScreen('Family', { login: 'guardian', link: '/family', hasStates: true });
captureScreen('Family', { name: 'Family-empty', login: 'seller', link: '/family' });
captureScreen('AddChild', { login: 'guardian', link: '/family/add-child' });
