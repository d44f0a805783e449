const { typeOnKeypad } = require('../support/keypad');
const { pressButton } = require('../support/phone');
const { createCompetition } = require('../support/results');
const { captureScreen } = require('../support/screenshots');
const { buildTournamentLink } = require('../support/tournaments');

const scoreEntry = { login: 'organizer', link: buildTournamentLink('Winter Open', '/score-entry') };
const scoreImport = {
  login: 'organizer',
  link: buildTournamentLink('Winter Open', '/score-import'),
};

const typeScore = text => (page, t) => typeOnKeypad(page, text, t('keypad.decimalSeparator'));

const openResultForm = async (page, t) => {
  await pressButton(page, t('actions.more'));
  await pressButton(page, t('scoring:result.title'));
};

const chooseFile = text => async (page, t) => {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, t('imports:chooseFile'));
  await (
    await fileChooser
  ).setFiles({ name: 'relay-1.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
  await page.getByRole('button', { name: t('imports:chooseAnother') }).waitFor();
};

captureScreen('ScoreEntry', { ...scoreEntry, prepare: typeScore('103.6'), hasStates: true });
captureScreen('ScoreEntry', {
  ...scoreEntry,
  name: 'ScoreEntry-invalid',
  prepare: typeScore('109.1'),
});
captureScreen('ScoreEntry', {
  ...scoreEntry,
  name: 'ScoreEntry-athletes',
  prepare: (page, t) => pressButton(page, t('scoring:changeAthlete').split(':')[0]),
});
captureScreen('ScoreEntry', {
  ...scoreEntry,
  name: 'ScoreEntry-menu',
  prepare: (page, t) => pressButton(page, t('actions.more')),
});
captureScreen('ScoreEntry', {
  name: 'ScoreEntry-empty',
  login: async () => (await createCompetition([])).organizer,
  link: buildTournamentLink('Harbour Open', '/score-entry'),
});
captureScreen('ResultForm', { ...scoreEntry, prepare: openResultForm });
captureScreen('ResultForm', {
  ...scoreEntry,
  name: 'ResultForm-penalty',
  prepare: async (page, t) => {
    await openResultForm(page, t);
    await pressButton(page, t('scoring:penalty.add'));
  },
});
captureScreen('ScoreHistory', {
  login: 'organizer',
  link: buildTournamentLink('Winter Open', '/score-history'),
});
captureScreen('ScoreImport', scoreImport);
captureScreen('ScoreImport', {
  ...scoreImport,
  name: 'ScoreImport-preview',
  prepare: chooseFile('Name,S1,S2\nElena Costa,104.1,103.9\nAnika Rao,104.4,105.0'),
});
captureScreen('ScoreImport', {
  ...scoreImport,
  name: 'ScoreImport-errors',
  prepare: chooseFile('Name,S1,S2\nElena Costa,114.1,103.9\nRita Moss,101.4,102.0'),
});
