import { formatRemainingTime, formatVacancies, getLaneNumber } from './labels';

test.each([
  [{ vacancyCount: 1, waitlistCount: 0 }, '1 place left'],
  [{ vacancyCount: 0, waitlistCount: 0 }, 'Full'],
  [{ vacancyCount: 0, waitlistCount: 3 }, 'Full · 3 waiting'],
])('formatVacancies(%j) is "%s"', (tournament, expected) => {
  expect(formatVacancies(tournament)).toBe(expected);
});

test.each([
  ['2027-03-02T19:59:00Z', '31 h'],
  ['2027-03-01T12:29:59Z', '29 min'],
  ['2027-03-01T11:00:00Z', '0 min'],
])('the time from noon until %s is "%s"', (deadline, expected) => {
  expect(formatRemainingTime(deadline, Date.parse('2027-03-01T12:00:00Z'))).toBe(expected);
});

test.each([
  ['Lane 12', '12'],
  ['B3', 'B3'],
  ['Hall A 1', null],
])('the number of "%s" is %j', (laneName, expected) => {
  expect(getLaneNumber(laneName)).toBe(expected);
});
