const { expect, pressButton, setAirplaneMode, test } = require('../support/phone');
const { createSquad, getDate } = require('../support/training');

test('a roll call taken offline survives a restart and reaches the server', async ({
  openPhone,
}) => {
  const { coach, group } = await createSquad();
  const page = await openPhone(coach, '/training');
  await expect(page.getByText('Anika Rao')).toBeVisible();
  await setAirplaneMode(page, true);
  await pressButton(page, 'Take roll call');
  await pressButton(page, 'All present');
  await page.getByRole('radio', { name: 'Jonas Dahl: Excused' }).click();
  await pressButton(page, 'Save roll call');
  await expect(page).toHaveURL(/\/training/);
  await page.reload();
  await expect(page.getByText('Today: 1 of 2 present')).toBeVisible();

  await setAirplaneMode(page, false);

  await expect
    .poll(async () => (await coach.get(`/groups/${group.id}/roll-calls`)).items)
    .toMatchObject([{ date: getDate(), presentCount: 1, absentCount: 0, excusedCount: 1 }]);
});
