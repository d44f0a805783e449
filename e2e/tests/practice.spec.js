const { expect, pickDate, pressButton, setAirplaneMode, test } = require('../support/phone');
const {
  createAthlete,
  createPracticeSession,
  enterSeries,
  getDate,
  listPracticeSessions,
  tapTarget,
} = require('../support/training');

const startPractice = async page => {
  await pressButton(page, 'Start practice');
  await pressButton(page, 'Start scoring');
};

const changeDate = async (page, date) => {
  await pickDate(page, 'Date', date);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
};

const openPracticeListOffline = async (openPhone, athlete) => {
  const page = await openPhone(athlete, '/training');
  await expect(page.getByText('No practice yet')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await setAirplaneMode(page, true);
  return page;
};

test('acceptance check 7: a date change reorders the trend, and tomorrow is refused', async ({
  openPhone,
}) => {
  const athlete = await createAthlete();
  await createPracticeSession(athlete, [100]);
  const session = await createPracticeSession(athlete, [103]);
  const page = await openPhone(athlete, `/practice-sessions/${session.id}`);
  const trend = page.getByRole('img', { name: /^Trend/ });
  await expect(trend).toHaveAccessibleName('Trend: Today 600, Today 618');
  await pressButton(page, 'Edit practice');

  await changeDate(page, getDate(1));
  await expect(page.getByText('Choose today or an earlier date.')).toBeVisible();
  await changeDate(page, getDate(-1));

  await expect(trend).toHaveAccessibleName(/ 618, Today 600$/);
  await expect
    .poll(() => listPracticeSessions(athlete))
    .toMatchObject([{ date: getDate() }, { id: session.id, date: getDate(-1) }]);
});

test('acceptance check 8: back shows the Practice list with the session ongoing', async ({
  openPhone,
}) => {
  const athlete = await createAthlete();
  const page = await openPhone(athlete, '/start-practice');
  await pressButton(page, 'Start scoring');
  await enterSeries(page, '99');

  await pressButton(page, 'Back');

  await expect(page.getByRole('tab', { name: 'Practice', selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /Ongoing.*10 of 60 shots/ })).toBeVisible();
  await expect.poll(() => listPracticeSessions(athlete)).toMatchObject([{ status: 'ongoing' }]);
});

test('acceptance check 11: three practice series entered offline reach the server', async ({
  openPhone,
}) => {
  const athlete = await createAthlete();
  const page = await openPracticeListOffline(openPhone, athlete);
  await startPractice(page);
  for (const score of ['98.5', '99', '97']) {
    await enterSeries(page, score);
  }
  await expect(page.getByText('Offline. Your scores are saved on this phone.')).toBeVisible();
  expect(await listPracticeSessions(athlete)).toEqual([]);

  await setAirplaneMode(page, false);

  await expect
    .poll(() => listPracticeSessions(athlete))
    .toMatchObject([{ series: [{ score: 98.5 }, { score: 99 }, { score: 97 }] }]);
});

test('a session created, re-dated and finished offline across a restart is sent once', async ({
  openPhone,
}) => {
  const athlete = await createAthlete();
  const page = await openPracticeListOffline(openPhone, athlete);
  const saveResponses = [];
  page.on(
    'response',
    response => response.request().method() === 'PUT' && saveResponses.push(response),
  );
  await startPractice(page);
  await enterSeries(page, '98');
  await page.reload();
  await enterSeries(page, '99');
  await pressButton(page, 'Notes and date');
  await changeDate(page, getDate(-3));
  await pressButton(page, 'Finish practice');
  await expect(page.getByText('Finish early?')).toBeVisible();
  await pressButton(page, 'Finish practice');
  await expect(page.getByRole('img', { name: 'Series: 98.0, 99.0' })).toBeVisible();

  await setAirplaneMode(page, false);

  await expect
    .poll(() => listPracticeSessions(athlete))
    .toMatchObject([
      { status: 'finished', date: getDate(-3), series: [{ score: 98 }, { score: 99 }] },
    ]);
  await expect.poll(() => saveResponses.length).toBe(1);
});

test('a shot is placed by a tap and adjusted by a drag', async ({ openPhone }) => {
  const athlete = await createAthlete();
  const session = await createPracticeSession(athlete, [], { status: 'ongoing', seriesCount: 1 });
  const page = await openPhone(athlete, `/practice-sessions/${session.id}/scores`);
  await page.getByRole('tab', { name: 'Target' }).click();
  const target = page.getByRole('img', { name: 'Target face' });
  await tapTarget(target, 0, 0);
  await expect(page.getByText('10.9*')).toBeVisible();
  const { x, y } = await target.boundingBox();

  await page.mouse.move(x + 50, y + 250);
  await page.mouse.down();
  await page.mouse.move(x + 150, y + 200, { steps: 10 });
  await page.mouse.up();
  await pressButton(page, 'Save shot');

  await expect
    .poll(async () => (await listPracticeSessions(athlete))[0].series)
    .toMatchObject([{ shots: [{ x: expect.closeTo(2, 0), y: expect.closeTo(1, 0) }] }]);
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`a session opened and saved in ${timezoneId} keeps its date`, async ({ openPhone }) => {
    const athlete = await createAthlete();
    const session = await createPracticeSession(athlete, [100], { date: '2025-07-02' });
    const page = await openPhone(athlete, `/practice-sessions/${session.id}/edit`, { timezoneId });
    await expect(page.getByRole('button', { name: 'Date: 2 Jul 2025' })).toBeVisible();

    await page.getByLabel('Notes').fill('Calm');
    await pressButton(page, 'Save');

    await expect
      .poll(() => listPracticeSessions(athlete))
      .toMatchObject([{ date: '2025-07-02', notes: 'Calm' }]);
  });
}
