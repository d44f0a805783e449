const { createClub, createMember } = require('../support/accounts');
const { getBalanceCents, saveBankDetails, topUpBalance } = require('../support/payments');
const { expect, pressButton, test } = require('../support/phone');
const { bookSlot, getBookLanePath, openRange } = require('../support/range');

const createPaidRange = async () => {
  const setup = await createClub();
  await openRange(setup, { feeCents: 400 });
  return { ...setup, athlete: await createMember(setup.club) };
};

test('an athlete pays a booking from the balance', async ({ openPhone }) => {
  const range = await createPaidRange();
  await topUpBalance(range, range.athlete, 1000);
  const page = await openPhone(range.athlete, getBookLanePath(range.club));

  await bookSlot(page);
  await pressButton(page, 'Pay €4.00');
  await pressButton(page, 'Done');

  await expect(page).toHaveTitle('BookingDetail');
  await expect(page.getByText('Paid', { exact: true })).toBeVisible();
  await expect(page.getByText('Checkout')).toHaveCount(0);
  expect(await getBalanceCents(range.club, range.athlete)).toBe(600);
});

test('a booking to be paid at the club is confirmed with its amount due', async ({ openPhone }) => {
  const range = await createPaidRange();
  const { accountNumber } = await saveBankDetails(range);
  const page = await openPhone(range.athlete, getBookLanePath(range.club));

  await bookSlot(page);
  await pressButton(page, 'Confirm and pay later');
  await expect(page.getByText(accountNumber)).toBeVisible();
  await pressButton(page, 'Done');

  await expect(page).toHaveTitle('BookingDetail');
  await expect(page.getByText('€4 due').last()).toBeVisible();
});

test('an organizer tops up a balance in yen', async ({ openPhone }) => {
  const { club, organizer } = await createClub({ currency: 'JPY' });
  const member = await createMember(club, { name: 'Yuki Tanaka' });
  const page = await openPhone(organizer, '/payments?tab=balances');

  await pressButton(page, 'Yuki Tanaka');
  await pressButton(page, 'Top up');
  await page.getByLabel('Amount').fill('1050');
  await pressButton(page, 'Record top-up');

  await expect(page.getByText('+¥1,050')).toBeVisible();
  expect(await getBalanceCents(club, member)).toBe(1050);
});
