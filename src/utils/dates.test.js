import { applyLanguage } from '../i18n';
import { formatDateRange, formatDay, formatTime, getToday, toInstant } from './dates';

test.each([
  ['America/Los_Angeles', '2027-03-01'],
  ['Pacific/Auckland', '2027-03-02'],
])('today in %s is %s', (timezone, expected) => {
  expect(getToday(timezone)).toBe(expected);
});

test.each([
  ['2027-11-06', '2027-11-06T13:00:00.000Z'],
  ['2027-11-08', '2027-11-08T14:00:00.000Z'],
])('09:00 on %s in New York is %s', (date, expected) => {
  expect(toInstant(date, '09:00', 'America/New_York')).toBe(expected);
});

test.each([
  ['2027-02-28', 'Yesterday'],
  ['2027-03-01', 'Today'],
  ['2027-03-06', 'Sat 6 Mar'],
  ['2026-03-06', '6 Mar 2026'],
])('formatDay(%s) is %s', (date, expected) => {
  expect(formatDay(date, 'UTC')).toBe(expected);
});

test.each([
  ['2027-01-16', '2027-01-17', '16–17 Jan'],
  ['2027-01-31', '2027-02-01', '31 Jan – 1 Feb'],
])('the range from %s to %s is %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});

test.each([
  ['GB', '18:00'],
  ['US', '6:00 PM'],
])('English in %s shows the club’s time as %s', async (country, expected) => {
  await applyLanguage('en', country);

  expect(formatTime('2027-03-01T17:00:00Z', 'Europe/Berlin')).toBe(expected);
});
