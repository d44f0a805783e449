const { expect, pressButton, test } = require('../support/phone');
const { createSquad } = require('../support/training');

test('a coach sees who has done the drill that they wrote for a group', async ({ openPhone }) => {
  const { coach, athletes } = await createSquad();
  const coachPage = await openPhone(coach, '/drill-form');
  await coachPage.getByLabel('Title').fill('Dry firing');
  await coachPage.getByLabel('Instructions').fill('Twenty shots');
  await pressButton(coachPage, 'Save');
  await pressButton(coachPage, 'Assign drill');
  await coachPage.getByRole('checkbox', { name: 'Performance squad' }).click();
  await pressButton(coachPage, 'Assign and notify');
  await expect(coachPage.getByText('0 of 2 done')).toBeVisible();

  const athletePage = await openPhone(athletes[0], '/training?tab=drills');
  await pressButton(athletePage, 'Dry firing');
  await pressButton(athletePage, 'Mark as done');
  await expect(athletePage.getByRole('button', { name: 'Mark as not done' })).toBeVisible();
  await pressButton(coachPage, 'Who has done it');

  await expect(coachPage.getByText('Anika Rao').locator('..')).toContainText('Done');
  await expect(coachPage.getByText('Jonas Dahl').locator('..')).toContainText('Due');
});
