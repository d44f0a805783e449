const { randomUUID } = require('node:crypto');
const { createAccount, createClub, createMember } = require('../support/accounts');
const { chooseCsvFile, inviteNewPerson } = require('../support/members');
const { expect, pressButton, test } = require('../support/phone');

const GERMAN_EXCEL_FILE = `\ufeffMitgliederliste;;;\r
Name;Vorname;Geburtsdatum;E-Mail\r
Müller;Ida;31.12.2009;familie@example.org\r
Müller;Jan;03.04.2012;familie@example.org\r
`;

test('an organizer imports a spreadsheet and invites everyone in it', async ({ openPhone }) => {
  const { organizer } = await createClub();
  const page = await openPhone(organizer, '/members/import');

  await chooseCsvFile(page, 'Choose a file', GERMAN_EXCEL_FILE);
  await pressButton(page, 'Import 2 members');
  await pressButton(page, 'Invite 2 people');
  await pressButton(page, 'Send invitations');
  await expect(page.getByText('2 invitations are on their way')).toBeVisible();
  await pressButton(page, 'Show members');

  await expect(page.getByRole('button', { name: /Müller.*Invited/ })).toHaveCount(2);
});

test('an invited person claims their profile with a new login', async ({ openPhone }) => {
  const link = await inviteNewPerson(await createClub(), {
    name: 'Rosa Ibáñez',
    dateOfBirth: '1988-08-17',
  });
  const page = await openPhone(null, link);

  await page.getByRole('textbox', { name: 'Email' }).fill(`${randomUUID()}@example.org`);
  await page.getByRole('textbox', { name: 'Password' }).fill('a long password');
  await pressButton(page, 'Claim my profile');

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('a parent signs in from a child’s invitation and becomes the guardian', async ({
  openPhone,
}) => {
  const dateOfBirth = `${new Date().getFullYear() - 10}-01-01`;
  const link = await inviteNewPerson(await createClub(), { name: 'Ida Berg', dateOfBirth });
  const parent = await createAccount();
  const page = await openPhone(null, link);

  await pressButton(page, 'I already have an account');
  await page.getByRole('textbox', { name: 'Email' }).fill(parent.user.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(parent.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await pressButton(page, `Accept as ${parent.user.name}`);

  await expect(page.getByRole('button', { name: 'Ida Berg Child' })).toBeVisible();
});

test('a member who leaves their only club is asked to find another', async ({ openPhone }) => {
  const member = await createMember((await createClub()).club);
  const page = await openPhone(member, `/members/${member.membership.id}`);

  await pressButton(page, 'Leave club');
  await page.getByRole('dialog').getByRole('button', { name: 'Leave club' }).click();

  await expect(page).toHaveTitle('Welcome');
});
