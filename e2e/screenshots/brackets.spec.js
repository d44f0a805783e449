const { typeOnKeypad } = require('../support/keypad');
const { createCompetition } = require('../support/results');
const { captureScreen } = require('../support/screenshots');
const { buildTournamentLink } = require('../support/tournaments');

const createBracketOf64 = async () => {
  const { organizer, path } = await createCompetition([], { format: 'bracket' });
  const rows = Array.from(
    { length: 64 },
    (_, index) => `Alex Lindqvist-${index + 1},${100 - index}`,
  );
  const content = ['Name,S1', ...rows].join('\n');
  await organizer.postFile(`${path}/score-imports?createGuests=true`, 'scores.csv', content);
  await organizer.post(`${path}/bracket`, { qualifierCount: 64 });
  return organizer;
};

captureScreen('TournamentDetail', {
  name: 'Bracket',
  login: 'athlete',
  link: buildTournamentLink('Winter Open', '?tab=bracket'),
  prepare: (page, t) =>
    page.getByRole('radio', { name: t('brackets:rounds.quarterFinals') }).click(),
});
captureScreen('TournamentDetail', {
  name: 'Bracket-final',
  login: 'athlete',
  link: buildTournamentLink('Club Championship', '?tab=bracket'),
});
captureScreen('TournamentDetail', {
  name: 'Bracket-64',
  login: createBracketOf64,
  link: buildTournamentLink('Harbour Open', '?tab=bracket'),
});
captureScreen('TournamentDetail', {
  name: 'Bracket-empty',
  login: async () => (await createCompetition([], { format: 'bracket' })).organizer,
  link: buildTournamentLink('Harbour Open', '?tab=bracket'),
});
captureScreen('BracketForm', {
  login: 'organizer',
  link: buildTournamentLink('Winter Open', '/bracket-form'),
});
captureScreen('MatchSchedule', {
  login: 'organizer',
  link: buildTournamentLink('Winter Open', '/match-schedule'),
});
captureScreen('MatchResult', {
  login: 'organizer',
  link: buildTournamentLink('Winter Open', '?tab=bracket'),
  prepare: async page => {
    await page.getByTestId('match-2-1').click();
    await typeOnKeypad(page, '16');
  },
});
