import { buildReservation, buildSlot } from '../../../../test/fixtures/bookings';
import { buildRows, listFreeRows, listSpans } from './layout';

const SLOTS = ['10:00', '10:30', '11:00', '17:00'].map(buildSlot);

const listLabels = rows => rows.map(row => row.label);

test('rows are labelled in the club’s time zone', () => {
  expect(buildRows(SLOTS, 'America/New_York')[0].label).toBe('05:00');
});

test('a closed period widens the distance between two rows', () => {
  const [first, second, third, fourth] = buildRows(SLOTS, 'UTC');

  expect(fourth.top - third.top).toBeGreaterThan(second.top - first.top);
});

test('a partly reserved row is not free', () => {
  const rows = listFreeRows(buildRows(SLOTS, 'UTC'), [buildReservation('10:30', '11:15')]);

  expect(listLabels(rows)).toEqual(['10:00', '17:00']);
});

test('a row that two reservations share belongs to the first', () => {
  const reservations = [buildReservation('10:00', '10:45'), buildReservation('10:45', '11:30')];

  const spans = listSpans(buildRows(SLOTS, 'UTC'), reservations);

  expect(spans.map(span => listLabels(span.rows))).toEqual([['10:00', '10:30'], ['11:00']]);
});
