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

test('queued roll calls replace or join the history by date', () => {
  const history = [
    { date: '2027-02-22', presentCount: 0 },
    { date: '2027-02-08', presentCount: 5 },
  ];
  const queuedRollCalls = [
    buildRollCall('2027-02-15', { anika: 'present', jonas: 'present' }),
    buildRollCall('2027-02-22', { anika: 'present' }),
  ];

  expect(mergeHistory(history, queuedRollCalls).map(row => row.presentCount)).toEqual([1, 2, 5]);
});
