import { findNextOpenDate, listStripDates, parseDateParam } from './calendar';

test('the strip ends at the last bookable date', () => {
  expect(listStripDates('2027-03-01', '2027-03-01', '2027-03-02')).toEqual([
    '2027-03-01',
    '2027-03-02',
  ]);
});

test('the strip contains a date that lies months ahead', () => {
  expect(listStripDates('2027-07-01', '2027-03-01')).toContain('2027-07-01');
});

test.each([undefined, 'tomorrow', '2027-02-30'])('the date parameter %p is ignored', text => {
  expect(parseDateParam(text)).toBeUndefined();
});

test.each([
  ['2027-03-31', '2027-03-06'],
  ['2027-03-05', undefined],
])('with bookings open up to %s, the next open date is %s', (lastBookableDate, expected) => {
  expect(findNextOpenDate('2027-03-01', { openWeekdays: [1, 6], lastBookableDate })).toBe(expected);
});
