const { createClub, createMember } = require('../support/accounts');
const { openThread, sendMessage, submitMessage } = require('../support/messaging');
const { expect, pressButton, test } = require('../support/phone');
const { publishTournament } = require('../support/tournaments');

/** The group's coach is the club's organizer. */
const createGroupThread = async () => {
  const { club, organizer: coach } = await createClub();
  const [{ membership }] = await coach.get('/memberships');
  await coach.patch(`/memberships/${membership.id}`, { roles: ['organizer', 'coach'] });
  const athlete = await createMember(club);
  const group = await coach.post('/groups', {
    clubId: club.id,
    name: 'Performance squad',
    coachId: coach.user.id,
    memberIds: [athlete.user.id],
  });
  const thread = await openThread(coach, club, 'group', group.id);
  return { club, coach, athlete, group, thread };
};

test('a message and an invitation answer appear on a second phone', async ({ openPhone }) => {
  const { club, coach, athlete, thread } = await createGroupThread();
  await publishTournament(coach, club);
  const athletePage = await openPhone(athlete, `/threads/${thread.id}`);
  await expect(athletePage.getByText('No messages yet')).toBeVisible();
  const coachPage = await openPhone(coach, '/new-message');

  await pressButton(coachPage, 'Performance squad');
  await pressButton(coachPage, 'Invite to a tournament');
  await pressButton(coachPage, 'Harbour Open');
  await submitMessage(coachPage, 'Who is in?');
  await expect(athletePage.getByText('Who is in?')).toBeVisible();
  await expect(coachPage.getByText('0 accepted · 0 declined · 1 to answer')).toBeVisible();
  await pressButton(athletePage, 'Accept');

  await expect(coachPage.getByText('1 accepted · 0 declined · 0 to answer')).toBeVisible();
  await expect(athletePage).toHaveTitle('Registration');
});

test('someone removed from a group receives nothing further', async ({ openPhone }) => {
  const { club, coach, athlete, group, thread } = await createGroupThread();
  await sendMessage(coach, thread, { body: 'Welcome to the squad' });
  const page = await openPhone(athlete, '/threads');
  await expect(page.getByText('Welcome to the squad')).toBeVisible();

  await coach.patch(`/groups/${group.id}`, { memberIds: [] });
  await sendMessage(coach, thread, { body: 'For the squad only' });
  const directThread = await openThread(coach, club, 'direct', athlete.user.id);
  await sendMessage(coach, directThread, { body: 'Thanks for the season' });

  await expect(page.getByText('Thanks for the season')).toBeVisible();
  await expect(page.getByText('For the squad only')).toHaveCount(0);
});

test('scrolling back loads older messages, and sending returns to the newest', async ({
  openPhone,
}) => {
  const { coach, athlete, thread } = await createGroupThread();
  for (let number = 1; number <= 40; number += 1) {
    await sendMessage(coach, thread, { body: `Note ${number}.` });
  }
  const page = await openPhone(athlete, `/threads/${thread.id}`);
  await page.getByText('Note 40.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(page.getByText('Note 1.')).toBeInViewport({ timeout: 200 });
  }).toPass({ timeout: 30_000 });
  await submitMessage(page, 'Got them all');

  await expect(page.getByText('Got them all')).toBeInViewport();
});
