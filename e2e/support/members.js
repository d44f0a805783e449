const { randomUUID } = require('node:crypto');
const { pressButton } = require('./phone');

/** Adds a person without a login and resolves to the app path of their invitation. */
const inviteNewPerson = async ({ club, organizer }, values) => {
  const member = await organizer.post(`/clubs/${club.id}/members`, { id: randomUUID(), ...values });
  const { url } = await organizer.post(`/memberships/${member.id}/invitations`, {});
  return new URL(url).pathname.replace('/open', '');
};

/** Presses the button `name` and answers the file picker with a CSV file. */
const chooseCsvFile = async (page, name, text) => {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, name),
  ]);
  await fileChooser.setFiles({
    name: 'members.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
};

module.exports = { chooseCsvFile, inviteNewPerson };
