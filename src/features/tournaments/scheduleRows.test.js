import { SCHEDULE } from '../../../test/fixtures/tournaments';
import { getInitialGroup, listScheduleRows, searchScheduleRows } from './scheduleRows';

const AFTER_FIRST_RELAY = Date.parse('2100-03-06T10:40:00Z');

test('the initial group is the relay of the viewer', () => {
  expect(getInitialGroup(SCHEDULE, ['user-1'], AFTER_FIRST_RELAY)).toBe(1);
});

test('the initial group of a spectator is the next relay', () => {
  expect(getInitialGroup(SCHEDULE, [], AFTER_FIRST_RELAY)).toBe(2);
});

test.each(['RAO', 'lakes', '115'])('searching for %s finds the athlete', search => {
  const rows = searchScheduleRows(listScheduleRows(SCHEDULE), search);

  expect(rows.map(row => row.entry.name)).toEqual(['Anika Rao']);
});
