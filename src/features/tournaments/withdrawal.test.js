import { getWithdrawalOutcome } from './withdrawal';

const TOURNAMENT = { registrationDeadline: '2027-03-01T12:00:00Z' };

test.each([
  [{ status: 'captured' }, '2027-03-01T11:59:59Z', 'refunded'],
  [{ status: 'captured' }, '2027-03-01T12:00:00Z', 'notRefunded'],
  [{ status: 'approved' }, '2027-03-01T11:59:59Z', 'voided'],
  [{ status: 'approved' }, '2027-03-01T12:00:00Z', 'stillDue'],
  [null, '2027-03-01T11:59:59Z', 'noPayment'],
])('withdrawing with payment %j at %s is %s', (payment, now, expected) => {
  expect(getWithdrawalOutcome({ payment }, TOURNAMENT, Date.parse(now))).toBe(expected);
});
