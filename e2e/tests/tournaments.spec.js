const { createAccount, createClub, createMember } = require('../support/accounts');
const { expect, pickDate, pressButton, setAirplaneMode, test } = require('../support/phone');
const { addGuestEntries, publishTournament, registerAthlete } = require('../support/tournaments');

const confirmAction = (page, name) =>
  page.getByRole('dialog').getByRole('button', { name }).click();

const createLanes = (organizer, club, names) =>
  Promise.all(
    names.map(name =>
      organizer.post('/lanes', { clubId: club.id, name, discipline: 'air_rifle_10m' }),
    ),
  );

test('acceptance check 4: a withdrawal promotes the waitlisted athlete', async ({ openPhone }) => {
  const { club, organizer } = await createClub();
  const tournament = await publishTournament(organizer, club, { capacity: 2 });
  const path = `/tournaments/${tournament.id}`;
  const [confirmedAthlete, thirdAthlete] = await Promise.all([
    createMember(club),
    createMember(club),
  ]);
  await registerAthlete(organizer, tournament);
  await registerAthlete(confirmedAthlete, tournament);
  const page = await openPhone(thirdAthlete, `${path}/register`);

  await pressButton(page, 'Join the waitlist');
  await expect(page.getByText('Waitlist #1')).toBeVisible();
  const otherPage = await openPhone(confirmedAthlete, path);
  await pressButton(otherPage, 'Withdraw');
  await confirmAction(otherPage, 'Withdraw entry');

  await expect(page.getByRole('button', { name: 'Accept the place' })).toBeVisible();
  expect((await thirdAthlete.get(path)).viewerEntries).toMatchObject([
    { status: 'pending_payment' },
  ]);
});

test('an organizer creates and publishes a free tournament', async ({ openPhone }) => {
  const { club, organizer } = await createClub();
  const page = await openPhone(organizer, '/tournaments');

  await pressButton(page, 'Create a tournament');
  await page.getByRole('textbox', { name: 'Name' }).fill('Summer Cup');
  await pickDate(page, 'First day', '2090-06-17');
  await page.getByRole('checkbox', { name: 'Juniors' }).click();
  await pressButton(page, 'Save draft');
  await pressButton(page, 'Publish');
  await confirmAction(page, 'Publish');

  await expect(page.getByRole('button', { name: 'Register' })).toBeVisible();
  expect((await organizer.get(`/clubs/${club.id}/tournaments`)).items).toMatchObject([
    {
      name: 'Summer Cup',
      status: 'open',
      feeCents: 0,
      endDate: '2090-06-17',
      divisions: ['Juniors'],
    },
  ]);
});

test('an athlete registers in a division', async ({ openPhone }) => {
  const { club, organizer } = await createClub();
  const tournament = await publishTournament(organizer, club, { divisions: ['Women', 'Juniors'] });
  const page = await openPhone(await createMember(club), '/tournaments');

  await pressButton(page, tournament.name);
  await pressButton(page, 'Register');
  await page.getByRole('radio', { name: 'Women' }).click();
  await pressButton(page, 'Confirm entry');

  await expect(page.getByText('Women · Bib 1')).toBeVisible();
});

test('a guest without a club enters by link', async ({ openPhone }) => {
  const { club, organizer } = await createClub();
  const { entryUrl, id } = await publishTournament(organizer, club);
  const page = await openPhone(await createAccount(), entryUrl.replace(/.*\/open/, ''));

  await pressButton(page, 'Enter as a guest');
  await page.getByRole('textbox', { name: 'Home club' }).fill('Lakeside');
  await pressButton(page, 'Confirm entry');

  await expect(page.getByText('Your entry')).toBeVisible();
  const { items } = await organizer.get(`/tournaments/${id}/registrations`);
  expect(items).toMatchObject([{ user: { name: 'Alex Morgan' }, homeClub: 'Lakeside' }]);
});

test('an organizer generates and publishes a schedule', async ({ openPhone }) => {
  const { club, organizer } = await createClub();
  const tournament = await publishTournament(organizer, club);
  const athlete = await createMember(club);
  await createLanes(organizer, club, ['Lane 1', 'Lane 2']);
  await addGuestEntries(organizer, tournament, ['Ana Silva', 'Ben Okoro']);
  const entry = await registerAthlete(athlete, tournament);
  const page = await openPhone(organizer, `/tournaments/${tournament.id}?tab=schedule`);

  await pressButton(page, 'Generate schedule');
  await expect(page.getByRole('checkbox', { name: 'Lane 2' })).toBeChecked();
  await pressButton(page, 'Generate schedule');
  await pressButton(page, 'Publish schedule');
  await confirmAction(page, 'Publish schedule');

  await expect(page.getByText('Schedule published')).toBeVisible();
  const { assignment } = await athlete.get(`/registrations/${entry.id}`);
  expect(assignment).toMatchObject({ relayNumber: 2, laneName: 'Lane 1' });
});

test('an official reads the start list after an offline cold start', async ({ openPhone }) => {
  const { club, organizer } = await createClub();
  const tournament = await publishTournament(organizer, club);
  await addGuestEntries(organizer, tournament, ['Ana Silva']);
  const page = await openPhone(organizer, `/tournaments/${tournament.id}`);
  await page.waitForFunction(() =>
    Object.keys(localStorage).some(key => key.endsWith('/schedule')),
  );

  await setAirplaneMode(page, true);
  await page.reload();
  await page.getByRole('tab', { name: 'Schedule' }).click();

  await expect(page.getByText('Ana Silva')).toBeVisible();
});
