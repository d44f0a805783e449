const { createClub } = require('../support/accounts');
const { pressButton } = require('../support/phone');
const { captureScreen } = require('../support/screenshots');

const buildThreadLink = title => async account => {
  const { items } = await account.get(`/clubs/${account.club.id}/threads`);
  const thread = items.find(({ name, counterpart }) => (name ?? counterpart.name) === title);
  return `/threads/${thread.id}`;
};

captureScreen('ThreadList', { login: 'athlete', link: '/threads', hasStates: true });
captureScreen('ThreadList', {
  name: 'ThreadList-empty',
  login: async () => (await createClub()).organizer,
  link: '/threads',
});
captureScreen('Thread', {
  login: 'junior',
  link: buildThreadLink('Junior squad'),
  hasStates: true,
});
captureScreen('Thread', {
  name: 'Thread-feedback',
  login: 'athlete',
  link: buildThreadLink('Daniel Weber'),
});
captureScreen('Thread', {
  name: 'Thread-guardian',
  login: 'coach',
  link: buildThreadLink('Leo Martin'),
});
captureScreen('Thread', {
  name: 'Thread-announcements',
  login: 'follower',
  link: buildThreadLink('Northgate Rifle Club'),
});
captureScreen('Thread', {
  name: 'Thread-answers',
  login: 'coach',
  link: buildThreadLink('Junior squad'),
  prepare: (page, t) => pressButton(page, t('messaging:invitation.showAnswers')),
});
captureScreen('NewMessage', { login: 'organizer', link: '/new-message' });
