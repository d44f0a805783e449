const { createClub, createMember } = require('../support/accounts');
const { saveLicense } = require('../support/documents');
const { expect, pickDate, pressButton, test } = require('../support/phone');
const { WAIVER_PDF } = require('../support/waivers');

test('a license verified in one club stays pending in another', async ({ openPhone }) => {
  const { club, organizer } = await createClub();
  const athlete = await createMember(club);
  const athletePage = await openPhone(athlete, '/documents');
  await pressButton(athletePage, 'Add license');
  await athletePage.getByLabel('License number').fill('NSF-204718');
  await athletePage.getByLabel('Issued by').fill('National Shooting Federation');
  await pickDate(athletePage, 'Valid until', '2100-01-01');
  await pressButton(athletePage, 'Save');
  await expect(athletePage.getByText('Pending')).toBeVisible();
  const { club: otherClub } = await createClub();
  await athlete.post('/memberships', { inviteCode: otherClub.inviteCode });

  const organizerPage = await openPhone(organizer, '/verification-queue');
  await pressButton(organizerPage, 'Verify');

  await expect(organizerPage.getByText('Nothing to verify')).toBeVisible();
  const getStatus = async ({ id }) => (await athlete.get(`/clubs/${id}/documents`)).license.status;
  expect([await getStatus(club), await getStatus(otherClub)]).toEqual(['verified', 'pending']);
});

test('another member cannot obtain a license file', async ({ openPhone }) => {
  const { club } = await createClub();
  const [holder, otherMember] = [await createMember(club), await createMember(club)];
  const file = await holder.postFile('/uploads', 'license.pdf', WAIVER_PDF);
  const license = await saveLicense(holder, club, { fileId: file.id });

  const page = await openPhone(otherMember, `/documents/${holder.user.id}/${license.id}`);

  await expect(page.getByText('you cannot open it')).toBeVisible();
  await expect(otherMember.get(`/uploads/${file.id}`)).rejects.toThrow('returned 404');
});
