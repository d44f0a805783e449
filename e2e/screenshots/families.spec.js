const { pressButton } = require('../support/phone');
const { captureScreen } = require('../support/screenshots');

captureScreen('Family', { login: 'guardian', link: '/family', hasStates: true });
captureScreen('Family', { name: 'Family-empty', login: 'seller', link: '/family' });
captureScreen('AddChild', { login: 'guardian', link: '/family/add-child' });
captureScreen('Family', {
  name: 'Family-picker',
  login: 'guardian',
  link: '/family',
  prepare: (page, t) => pressButton(page, t('families:add.follow')),
});
