const { createClub, createMember } = require('../support/accounts');
const { createGuardian } = require('../support/families');
const { expect, pressButton, test } = require('../support/phone');
const { bookSlot, getBookLanePath, getSlot, openRange } = require('../support/range');
const { WAIVER_PDF, completeSigning, createWaiver } = require('../support/waivers');

test('acceptance check 1: an unsigned waiver blocks booking until it is signed', async ({
  openPhone,
}) => {
  const { club, organizer } = await createClub();
  await openRange({ club, organizer });
  await createWaiver(organizer, club);
  const page = await openPhone(await createMember(club), getBookLanePath(club));
  const bookButton = page.getByRole('button', { name: 'Book', exact: true });
  await getSlot(page).click();
  await expect(bookButton).toBeDisabled();

  await pressButton(page, 'Sign: Range safety rules');
  await completeSigning(page, 'Alex Morgan');
  await bookButton.click();

  await expect(page).toHaveTitle('BookingDetail');
});

test('an organizer uploads a required waiver, which an athlete then has to sign', async ({
  openPhone,
}) => {
  const { club, organizer } = await createClub();
  const athlete = await createMember(club);
  const page = await openPhone(organizer, '/waiver-templates');
  page.on('filechooser', chooser =>
    chooser.setFiles({ name: 'rules.pdf', mimeType: 'application/pdf', buffer: WAIVER_PDF }),
  );

  await pressButton(page, 'Add a waiver');
  await page.getByLabel('Title').fill('House rules');
  await pressButton(page, 'Add a file');
  await pressButton(page, 'Choose a file');
  await expect(page.getByRole('button', { name: 'Remove rules.pdf' })).toBeVisible();
  await pressButton(page, 'Publish');

  await expect(page.getByRole('button', { name: /House rules.*0 of \d signed/ })).toBeVisible();
  expect(await athlete.get(`/clubs/${club.id}/waivers`)).toMatchObject([
    { status: 'unsigned', template: { title: 'House rules', isRequired: true } },
  ]);
});

test('a guardian signs for a 15-year-old, who then books', async ({ openPhone }) => {
  const { club, organizer } = await createClub();
  await openRange({ club, organizer });
  await createWaiver(organizer, club);
  const dateOfBirth = `${new Date().getFullYear() - 15}-01-01`;
  const junior = await createMember(club, { name: 'Leo Martin', dateOfBirth });
  const guardianPage = await openPhone(
    await createGuardian({ club, organizer }, junior),
    '/waivers',
  );
  const juniorPage = await openPhone(junior, getBookLanePath(club));
  await pressButton(juniorPage, 'Sign: Range safety rules');
  await expect(juniorPage.getByText('Under 18, a guardian signs')).toBeVisible();

  await pressButton(guardianPage, 'Read and sign');
  await completeSigning(guardianPage, 'Claire Martin');
  await expect(guardianPage.getByText('All signed')).toBeVisible();
  await pressButton(juniorPage, 'Back');
  await bookSlot(juniorPage, 'Lane 1', '10:00');

  await expect(juniorPage).toHaveTitle('BookingDetail');
});
