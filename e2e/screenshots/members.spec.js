const { createClub } = require('../support/accounts');
const { chooseCsvFile, inviteNewPerson } = require('../support/members');
const { expect, pressButton } = require('../support/phone');
const { captureScreen } = require('../support/screenshots');

const VALID_FILE = `Name;Date of birth;Email;Locker
Ida Lindgren;31.12.2012;lindgren@example.org;12
Nils Lindgren;03.04.2015;lindgren@example.org;13
Rosa Ibáñez;17.08.1988;rosa@example.org;
Otto Brandt;;;`;
const INVALID_FILE = `Name,Date of birth,Email
Ida Lindgren,03/04/2012,lindgren@example.org
Rosa Ibáñez,1988-08-17,rosa at example.org`;

const createOrganizer = async () => (await createClub()).organizer;

const buildMemberLink =
  (search, suffix = '') =>
  async account => {
    const { items } = await account.get(`/clubs/${account.club.id}/members?search=${search}`);
    return `/members/${items[0].id}${suffix}`;
  };

const previewFile = text => async (page, t) => {
  await chooseCsvFile(page, t('imports:chooseFile'), text);
  await expect(page.getByRole('button', { name: t('imports:chooseAnother') })).toBeVisible();
};

captureScreen('MemberList', { login: 'organizer', link: '/members', hasStates: true });
captureScreen('MemberList', { name: 'MemberList-empty', login: createOrganizer, link: '/members' });
captureScreen('MemberDetail', {
  login: 'organizer',
  link: buildMemberLink('Leo'),
  hasStates: true,
});
captureScreen('MemberDetail', {
  name: 'MemberDetail-managed',
  login: 'organizer',
  link: buildMemberLink('Maximiliane'),
});
captureScreen('MembershipForm', { login: 'organizer', link: buildMemberLink('Elena', '/edit') });
captureScreen('PersonForm', { login: 'organizer', link: '/members/person-form' });
captureScreen('InviteMembers', { login: 'organizer', link: '/members/invite' });
captureScreen('MemberImport', { login: 'organizer', link: '/members/import' });
captureScreen('MemberImport', {
  name: 'MemberImport-preview',
  login: 'organizer',
  link: '/members/import',
  prepare: previewFile(VALID_FILE),
});
captureScreen('MemberImport', {
  name: 'MemberImport-errors',
  login: 'organizer',
  link: '/members/import',
  prepare: previewFile(INVALID_FILE),
});
captureScreen('MemberImport', {
  name: 'MemberImport-done',
  login: createOrganizer,
  link: '/members/import',
  prepare: async (page, t) => {
    await previewFile(VALID_FILE)(page, t);
    await pressButton(page, t('members:import.submit', { count: 4 }));
    await expect(page.getByText(t('members:inviteAll.hint'))).toBeVisible();
  },
});
captureScreen('ProfileInvitation', {
  login: null,
  link: async () =>
    inviteNewPerson(await createClub(), {
      name: 'Rosa Ibáñez',
      dateOfBirth: '1988-08-17',
      contactEmail: 'rosa@example.org',
    }),
});
captureScreen('ProfileInvitation', {
  name: 'ProfileInvitation-junior',
  login: null,
  link: async () =>
    inviteNewPerson(await createClub(), {
      name: 'Ida Lindgren',
      dateOfBirth: `${new Date().getFullYear() - 15}-01-01`,
    }),
});
