const { createClub, createMember } = require('../support/accounts');
const { expect, pressButton, test } = require('../support/phone');

test('the link of a range pass lets an organizer check the athlete in', async ({ openPhone }) => {
  const { club, organizer } = await createClub();
  const athlete = await createMember(club);
  const athletePage = await openPhone(athlete, '/range-pass');
  await expect(athletePage.getByText('Cleared to shoot')).toBeVisible();
  const { url } = await athlete.get(`/clubs/${club.id}/range-pass`);

  const deskPage = await openPhone(organizer, new URL(url).pathname.replace('/open', ''));
  await pressButton(deskPage, 'Check in');

  await expect(deskPage.getByText('Checked in at')).toBeVisible();
  await expect(athletePage.getByText('Checked in at')).toBeVisible();
});
