const { createClub, createMember } = require('../support/accounts');
const { captureScreen } = require('../support/screenshots');

const createOrganizer = async () => (await createClub()).organizer;
const createFollower = async () => createMember((await createClub()).club, { role: 'follower' });

captureScreen('Home', { login: 'athlete', link: '/', hasStates: true });
['organizer', 'coach', 'seller', 'follower', 'guardian'].forEach(login =>
  captureScreen('Home', { name: `Home-${login}`, login, link: '/' }),
);
captureScreen('Home', { name: 'Home-new-club', login: createOrganizer, link: '/' });
captureScreen('Home', { name: 'Home-new-follower', login: createFollower, link: '/' });

captureScreen('Club', { login: 'organizer', link: '/club', hasStates: true });
['athlete', 'seller'].forEach(login =>
  captureScreen('Club', { name: `Club-${login}`, login, link: '/club' }),
);
