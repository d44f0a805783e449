const { createClub, createMember } = require('../support/accounts');
const { captureScreen } = require('../support/screenshots');

const createOrganizer = async () => (await createClub()).organizer;
const createFollower = async () => createMember((await createClub()).club, { role: 'follower' });

const createMemberWithStatus = async status => {
  const { club, organizer } = await createClub();
  const member = await createMember(club);
  await organizer.patch(`/memberships/${member.membership.id}`, { status });
  return member;
};

captureScreen('Home', { login: 'athlete', link: '/', hasStates: true });
['organizer', 'coach', 'seller', 'follower', 'guardian'].forEach(login =>
  captureScreen('Home', { name: `Home-${login}`, login, link: '/' }),
);
captureScreen('Home', { name: 'Home-new-club', login: createOrganizer, link: '/' });
captureScreen('Home', { name: 'Home-new-follower', login: createFollower, link: '/' });
captureScreen('Home', {
  name: 'Home-suspended',
  login: () => createMemberWithStatus('suspended'),
  link: '/',
});

captureScreen('Club', { login: 'organizer', link: '/club', hasStates: true });
['athlete', 'seller'].forEach(login =>
  captureScreen('Club', { name: `Club-${login}`, login, link: '/club' }),
);
captureScreen('Club', {
  name: 'Club-guest',
  login: () => createMemberWithStatus('guest'),
  link: '/club',
});
