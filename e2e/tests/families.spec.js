const { createClub, createMember } = require('../support/accounts');
const { expect, pickDate, pressButton, test } = require('../support/phone');

test('a parent adds a child and sees the organizer’s approval arrive', async ({ openPhone }) => {
  const { club, organizer } = await createClub();
  const parentPage = await openPhone(await createMember(club, { role: 'follower' }), '/family');

  await pressButton(parentPage, 'Add your child');
  await parentPage.getByLabel('Child’s full name').fill('Ida Berg');
  await pickDate(parentPage, 'Date of birth', `${new Date().getFullYear() - 10}-01-01`);
  await pressButton(parentPage, 'Add child');
  await expect(parentPage.getByText('Waiting for an organizer')).toBeVisible();
  await pressButton(await openPhone(organizer, '/family'), /^Approve$/);

  await expect(parentPage.getByRole('button', { name: 'Ida Berg Child' })).toBeVisible();
});
