const { createClub } = require('../support/accounts');
const { expect, pressButton, test } = require('../support/phone');

test('an edited name and photo appear on the profile', async ({ openPhone }) => {
  const page = await openPhone((await createClub()).organizer, '/profile');
  const photo = { name: 'photo.png', mimeType: 'image/png', buffer: await page.screenshot() };
  page.once('filechooser', chooser => chooser.setFiles(photo));

  await pressButton(page, 'Edit profile');
  await pressButton(page, 'Add a photo');
  await pressButton(page, 'Choose from photos');
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await page.getByLabel('Full name').fill('Olivia Berger');
  await pressButton(page, 'Save');

  await expect(page.getByText('Olivia Berger')).toBeVisible();
  await expect(page.locator('img[src*="/uploads/"]:visible')).toHaveCount(1);
});
