import { buildPeriod } from './periods';

test.each([
  ['last30Days', '2028-02-15', '2028-03-15'],
  ['last90Days', '2027-12-17', '2028-03-15'],
  ['last12Months', '2027-04-01', '2028-03-15'],
  ['thisMonth', '2028-03-01', '2028-03-15'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['thisYear', '2028-01-01', '2028-03-15'],
  ['lastYear', '2027-01-01', '2027-12-31'],
])('on 15 March 2028, %s runs from %s to %s', (key, startDate, endDate) => {
  expect(buildPeriod(key, '2028-03-15')).toEqual({ key, startDate, endDate });
});
