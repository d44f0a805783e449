const { createAccount, createClub, signInToDemoClub } = require('../support/accounts');
const { pressButton } = require('../support/phone');
const { captureScreen } = require('../support/screenshots');
const { buildEmptyTournamentOptions, buildTournamentLink } = require('../support/tournaments');

const captureDetail = (variant, login, link, options) =>
  captureScreen('TournamentDetail', {
    name: `TournamentDetail-${variant}`,
    login,
    link,
    ...options,
  });

const buildEntryLink = filter => async account => {
  const path = await buildTournamentLink('Spring Cup')(account);
  const { items } = await account.get(`${path}/registrations?filter=${filter}`);
  return `${path}/entries/${items[0].id}`;
};

captureScreen('Tournaments', { login: 'athlete', link: '/tournaments', hasStates: true });
captureScreen('Tournaments', {
  name: 'Tournaments-empty',
  login: async () => (await createClub()).organizer,
  link: '/tournaments',
});

captureDetail('running', 'athlete', buildTournamentLink('Winter Open'), { hasStates: true });
captureDetail('offer', 'athlete', buildTournamentLink('Spring Cup'));
captureDetail('open', 'guardian', buildTournamentLink('League Night'));
captureDetail('organizer', 'organizer', buildTournamentLink('Winter Open'));
captureDetail('draft', 'organizer', buildTournamentLink('Smallbore Classic'));
captureDetail('menu', 'organizer', buildTournamentLink('Spring Cup'), {
  prepare: (page, t) => pressButton(page, t('tournaments:menu.title')),
});
captureDetail('schedule', 'athlete', buildTournamentLink('Winter Open', '?tab=schedule'));
captureDetail('move', 'organizer', buildTournamentLink('Winter Open', '?tab=schedule'), {
  prepare: page => pressButton(page, 'Lane 6'),
});
captureScreen('TournamentDetail', {
  name: 'TournamentDetail-schedule-empty',
  ...buildEmptyTournamentOptions('?tab=schedule'),
});

captureScreen('TournamentForm', { login: 'organizer', link: '/tournament-form' });
captureScreen('TournamentForm', {
  name: 'TournamentForm-registration',
  login: 'organizer',
  link: '/tournament-form',
  prepare: (page, t) => page.getByLabel(t('tournaments:fields.fee')).scrollIntoViewIfNeeded(),
});
captureScreen('TournamentSharing', {
  login: 'organizer',
  link: buildTournamentLink('Spring Cup', '/sharing'),
});
captureScreen('ScheduleForm', {
  login: 'organizer',
  link: buildTournamentLink('Spring Cup', '/schedule-form'),
});

captureScreen('Registration', {
  login: 'guardian',
  link: buildTournamentLink('League Night', '/register'),
});
captureScreen('Registration', {
  name: 'Registration-ineligible',
  login: 'athlete',
  link: buildTournamentLink('League Night', '/register'),
});
captureScreen('EntryLink', {
  login: createAccount,
  link: async () => {
    const organizer = await signInToDemoClub('organizer');
    const { entryUrl } = await organizer.get(await buildTournamentLink('League Night')(organizer));
    return entryUrl.replace(/.*\/open/, '');
  },
});

captureScreen('EntryList', {
  login: 'organizer',
  link: buildTournamentLink('Spring Cup', '/entries'),
  hasStates: true,
});
captureScreen('EntryList', { name: 'EntryList-empty', ...buildEmptyTournamentOptions('/entries') });
captureScreen('EntryDetail', { login: 'organizer', link: buildEntryLink('unpaid') });
captureScreen('EntryDetail', {
  name: 'EntryDetail-waitlist',
  login: 'organizer',
  link: buildEntryLink('waitlist'),
});
captureScreen('LateEntry', {
  login: 'organizer',
  link: buildTournamentLink('Spring Cup', '/late-entry'),
});
