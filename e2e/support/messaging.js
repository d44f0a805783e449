const { randomUUID } = require('node:crypto');

const openThread = (account, club, kind, subjectId) =>
  account.post(`/clubs/${club.id}/threads`, { kind, subjectId });

const sendMessage = (account, thread, values) =>
  account.post(`/threads/${thread.id}/messages`, { id: randomUUID(), ...values });

/** Sends `text` from the open Thread screen. */
const submitMessage = async (page, text) => {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
};

module.exports = { openThread, sendMessage, submitMessage };
