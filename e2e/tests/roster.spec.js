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

test('an offline correction keeps what another phone changed for other athletes', async ({
  openPhone,
}) => {
  const { coach, group, athletes } = await createSquad();
  const path = `/groups/${group.id}`;
  const markFirstAthlete = status =>
    coach.put(`${path}/attendance`, {
      date: getDate(),
      enteredAt: new Date().toISOString(),
      records: [{ userId: athletes[0].user.id, status }],
    });
  await markFirstAthlete('absent');
  const page = await openPhone(coach, `${path}/roll-call`);
  await expect(page.getByRole('radio', { name: 'Anika Rao: Absent' })).toBeChecked();
  await setAirplaneMode(page, true);
  await markFirstAthlete('excused');

  await page.getByRole('radio', { name: 'Jonas Dahl: Present' }).click();
  await pressButton(page, 'Save roll call');
  await setAirplaneMode(page, false);

  await expect
    .poll(async () => (await coach.get(`${path}/roll-calls`)).items)
    .toMatchObject([{ presentCount: 1, absentCount: 0, excusedCount: 1 }]);
});
