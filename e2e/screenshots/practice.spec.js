const { typeOnKeypad } = require('../support/keypad');
const { pressButton } = require('../support/phone');
const { captureScreen } = require('../support/screenshots');
const { createAthlete, createPracticeSession, tapTarget } = require('../support/training');

const TARGET_FILE =
  'Shot Number,Scan Number,Score,x,y\n1,1,10*,1.5,-0.8\n2,1,10,6.5,1.2\n3,1,9,8.2,-3\n4,1,10*,-2,3.1\n';

const buildSessionLink =
  (index, suffix = '') =>
  async account => {
    const { items } = await account.get(`/users/${account.user.id}/practice-sessions`);
    return `/practice-sessions/${items[index].id}${suffix}`;
  };

const buildEntryLink = seriesCount => async athlete => {
  const values = { status: 'ongoing', seriesCount };
  const session = await createPracticeSession(athlete, [104.1, 103.8, 104.9], values);
  return `/practice-sessions/${session.id}/scores`;
};

const findSquadAthlete = async coach => {
  const [group] = await coach.get(`/clubs/${coach.club.id}/groups`);
  const { athletes } = await coach.get(`/groups/${group.id}/roster`);
  return athletes.find(athlete => athlete.lastPracticeDate);
};

const selectMode = (page, label) => page.getByRole('tab', { name: label, exact: true }).click();

captureScreen('Training', {
  name: 'Training-practice',
  login: 'athlete',
  link: '/training',
  hasStates: true,
});
captureScreen('Training', {
  name: 'Training-practice-empty',
  login: createAthlete,
  link: '/training',
});
captureScreen('Training', {
  name: 'Training-practice-ongoing',
  login: createAthlete,
  link: async athlete => {
    await createPracticeSession(athlete, [102.6, 103.1, 101.9, 103.4]);
    await createPracticeSession(athlete, [104.1, 103.8], { status: 'ongoing', seriesCount: 6 });
    return '/training';
  },
});
captureScreen('PracticeList', {
  login: 'coach',
  link: async coach => `/athletes/${(await findSquadAthlete(coach)).id}/practice`,
});
captureScreen('StartPractice', { login: 'athlete', link: '/start-practice' });
captureScreen('StartPractice', {
  name: 'StartPractice-ineligible',
  login: 'athlete',
  link: '/start-practice',
  prepare: async (page, t) => {
    await pressButton(page, t('practice:start.lane'));
    await page.getByRole('radio').first().click();
  },
});
captureScreen('PracticeEntry', {
  name: 'PracticeEntry-series',
  login: createAthlete,
  link: buildEntryLink(6),
  prepare: (page, t) => typeOnKeypad(page, '103.6', t('keypad.decimalSeparator')),
});
captureScreen('PracticeEntry', {
  name: 'PracticeEntry-shots',
  login: createAthlete,
  link: buildEntryLink(6),
  prepare: async (page, t) => {
    await selectMode(page, t('practice:modes.shots'));
    await typeOnKeypad(page, '10');
    await pressButton(page, t('practice:entry.saveShot'));
    await typeOnKeypad(page, '10.6', t('keypad.decimalSeparator'));
  },
});
captureScreen('PracticeEntry', {
  name: 'PracticeEntry-target',
  login: createAthlete,
  link: buildEntryLink(6),
  prepare: async (page, t) => {
    await selectMode(page, t('practice:modes.target'));
    const target = page.getByRole('img', { name: t('practice:target.label') });
    await tapTarget(target, -30, 25);
    await pressButton(page, t('practice:entry.saveShot'));
    await tapTarget(target, 18, -14);
  },
});
captureScreen('PracticeEntry', {
  name: 'PracticeEntry-complete',
  login: createAthlete,
  link: buildEntryLink(3),
});
captureScreen('PracticeSummary', { login: 'athlete', link: buildSessionLink(0), hasStates: true });
captureScreen('PracticeSummary', {
  name: 'PracticeSummary-plot',
  login: 'athlete',
  link: buildSessionLink(2),
  prepare: (page, t) => pressButton(page, t('practice:plot.open')),
});
captureScreen('PracticeSummary', {
  name: 'PracticeSummary-totals',
  login: createAthlete,
  link: async athlete =>
    `/practice-sessions/${(await createPracticeSession(athlete, [102.6, 103.1, 101.9])).id}`,
});
captureScreen('EditPractice', { login: 'athlete', link: buildSessionLink(0, '/edit') });
captureScreen('ImportPractice', { login: 'athlete', link: '/import-practice' });
captureScreen('ImportPractice', {
  name: 'ImportPractice-preview',
  login: 'athlete',
  link: '/import-practice',
  prepare: async (page, t) => {
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(page, t('imports:chooseFile'));
    await (
      await fileChooser
    ).setFiles({ name: 'TargetScan.csv', mimeType: 'text/csv', buffer: Buffer.from(TARGET_FILE) });
    await page.getByText(t('practice:import.disciplineHint')).waitFor();
  },
});
