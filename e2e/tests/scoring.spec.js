const { createMember } = require('../support/accounts');
const { typeOnKeypad } = require('../support/keypad');
const { expect, pressButton, setAirplaneMode, test } = require('../support/phone');
const { createCompetition } = require('../support/results');

const enterScore = async (page, text, saveLabel) => {
  await expect(page.getByRole('button', { name: saveLabel })).toBeVisible();
  await typeOnKeypad(page, text);
  await pressButton(page, saveLabel);
};

/** The server's log, oldest first. */
const listHistory = async ({ organizer, path }) => {
  const { items } = await organizer.get(`${path}/score-history`);
  return items.reverse().map(item => [item.user.name, item.series, item.score, item.state]);
};

const scheduleOneRelay = async ({ club, organizer, tournament, entries, path }) => {
  const lanes = await Promise.all(
    entries.map((_, index) =>
      organizer.post('/lanes', {
        clubId: club.id,
        name: `Lane ${index + 1}`,
        discipline: tournament.discipline,
      }),
    ),
  );
  await organizer.post(`${path}/schedule`, {
    laneIds: lanes.map(lane => lane.id),
    windows: [{ start: `${tournament.startDate}T09:00Z`, end: `${tournament.startDate}T12:00Z` }],
    durationMinutes: 90,
    changeoverMinutes: 15,
  });
};

test('acceptance check 11: three series entered offline reach the server on reconnection', async ({
  openPhone,
}) => {
  const competition = await createCompetition(['Ana Lopez']);
  const page = await openPhone(competition.organizer, `${competition.path}/score-entry`);
  await expect(page.getByText('Ana Lopez')).toBeVisible();
  await setAirplaneMode(page, true);

  await enterScore(page, '104.1', 'Save, then Series 2');
  await enterScore(page, '103.8', 'Save, then Series 3');
  await enterScore(page, '99', 'Save, then Series 4');
  await expect(page.getByText('Offline. 3 scores are saved on this phone.')).toBeVisible();
  expect(await listHistory(competition)).toEqual([]);
  await setAirplaneMode(page, false);

  await expect(page.getByRole('radio', { name: 'Synced' })).toHaveCount(3);
  const { rows } = await competition.organizer.get(`${competition.path}/standings`);
  expect(rows[0].seriesScores).toEqual([104.1, 103.8, 99, null, null, null]);
});

test('a range officer scores a relay after an offline restart, and each score arrives once', async ({
  openPhone,
}) => {
  const competition = await createCompetition(['Ana Lopez', 'Ben Clark'], { seriesCount: 2 });
  const { club, organizer, path } = competition;
  const officer = await createMember(club);
  await organizer.put(`${path}/officers`, { userIds: [officer.user.id] });
  await scheduleOneRelay(competition);
  const [first, second] = (await organizer.get(`${path}/score-sheet`)).athletes;
  const page = await openPhone(officer, path);
  await page.waitForFunction(() =>
    Object.keys(localStorage).some(key => key.endsWith('score-sheet')),
  );
  await setAirplaneMode(page, true);
  await page.reload();

  await pressButton(page, 'Enter scores');
  await enterScore(page, '91', 'Save, then Lane 2');
  await enterScore(page, '92', 'Save, then Lane 1');
  await expect(page.getByText('2 scores are saved on this phone')).toBeVisible();
  await page.reload();
  await enterScore(page, '93', 'Save, then Lane 2');
  await enterScore(page, '94', /^Save$/);
  await setAirplaneMode(page, false);

  await expect
    .poll(() => listHistory(competition))
    .toEqual([
      [first.name, 1, 91, 'current'],
      [second.name, 1, 92, 'current'],
      [first.name, 2, 93, 'current'],
      [second.name, 2, 94, 'current'],
    ]);
});

test('a conflict between two phones keeps the later entry and logs the other', async ({
  openPhone,
}) => {
  const competition = await createCompetition(['Ana Lopez']);
  const link = `${competition.path}/score-entry`;
  const offlinePage = await openPhone(competition.organizer, link);
  await expect(offlinePage.getByText('Ana Lopez')).toBeVisible();
  await setAirplaneMode(offlinePage, true);
  await enterScore(offlinePage, '91', 'Save');
  const onlinePage = await openPhone(competition.organizer, link);
  await enterScore(onlinePage, '97', 'Save');
  await expect(onlinePage.getByRole('radio', { name: '97.0 · Synced' })).toBeVisible();

  await setAirplaneMode(offlinePage, false);

  await expect(offlinePage.getByRole('radio', { name: '97.0 · Synced' })).toBeVisible();
  expect(await listHistory(competition)).toEqual([
    ['Ana Lopez', 1, 97, 'current'],
    ['Ana Lopez', 1, 91, 'superseded'],
  ]);
});
