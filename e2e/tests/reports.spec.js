const fs = require('node:fs');
const { createClub } = require('../support/accounts');
const { expect, pressButton, test } = require('../support/phone');

test('the worker generates a club export that reaches the share sheet', async ({ openPhone }) => {
  const { organizer } = await createClub();
  const page = await openPhone(organizer, '/club-export');

  await pressButton(page, 'Create export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Save or share'),
  ]);

  expect(fs.readFileSync(await download.path(), 'latin1')).toMatch(/^PK.*members\.csv/s);
});
