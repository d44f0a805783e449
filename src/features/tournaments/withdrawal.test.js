import { getWithdrawalOutcome, hasAthleteStarted } from './withdrawal';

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

test.each([
  [{ status: 'confirmed', assignment: { start: '2027-03-06T09:00:00Z' } }, true],
  [{ status: 'confirmed', assignment: { start: '2027-03-07T09:00:00Z' } }, false],
  [{ status: 'confirmed', assignment: null }, true],
  [{ status: 'waitlist', assignment: null }, false],
])('at noon of the first day, hasAthleteStarted(%j) is %s', (entry, expected) => {
  const now = Date.parse('2027-03-06T12:00:00Z');

  expect(hasAthleteStarted(entry, { status: 'running' }, now)).toBe(expected);
});
