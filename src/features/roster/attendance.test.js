import { collectStatuses, mergeHistory } from './attendance';

const buildRollCall = (date, statuses) => ({
  date,
  records: Object.entries(statuses).map(([userId, status]) => ({ userId, status })),
});

test('a later roll call overrides only the athletes that it lists', () => {
  const rollCalls = [
    buildRollCall('2027-03-01', { anika: 'absent', jonas: 'present' }),
    buildRollCall('2027-03-01', { anika: 'excused' }),
  ];

  expect(collectStatuses(rollCalls, '2027-03-01')).toEqual({ anika: 'excused', jonas: 'present' });
});

test('roll calls of other dates and missing ones are ignored', () => {
  expect(
    collectStatuses([null, buildRollCall('2027-02-22', { anika: 'absent' })], '2027-03-01'),
  ).toEqual({});
});

test.each([
  ['a new date joins the history', '2027-02-15', [1, 1, 5]],
  ['the latest date adds to its records', '2027-02-22', [2, 5]],
  ['an earlier date keeps its counts', '2027-02-08', [1, 5]],
])('a queued roll call of %s', (_, date, expectedCounts) => {
  const history = [
    { date: '2027-02-22', presentCount: 1 },
    { date: '2027-02-08', presentCount: 5 },
  ];
  const latestRollCall = buildRollCall('2027-02-22', { jonas: 'present' });

  const rows = mergeHistory(history, latestRollCall, [buildRollCall(date, { anika: 'present' })]);

  expect(rows.map(row => row.presentCount)).toEqual(expectedCounts);
});
