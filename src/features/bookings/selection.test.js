import { buildGridLane, buildReservation, buildSlot } from '../../../test/fixtures/bookings';
import { formatTimeRange } from '../../utils/dates';
import { buildRows } from './grid/layout';
import { resolveSelection, toggleSlot } from './selection';

const ROWS = buildRows(['10:00', '10:30', '11:00', '17:00'].map(buildSlot), 'UTC');

const pressRows = indexes =>
  indexes.reduce((selection, index) => toggleSlot(selection, 'lane-1', ROWS[index]), null);

test.each([
  ['the next slot extends the selection', [0, 1], '10:00–11:00'],
  ['the previous slot extends the selection', [1, 0], '10:00–11:00'],
  ['a distant slot replaces the selection', [0, 2], '11:00–11:30'],
  ['the slot after a closed period replaces the selection', [2, 3], '17:00–17:30'],
  ['the first selected slot removes it', [0, 1, 2, 0], '10:30–11:30'],
  ['a later selected slot ends the selection there', [0, 1, 2, 1], '10:00–10:30'],
])('pressing %s', (_, indexes, expected) => {
  const { startMs, endMs } = pressRows(indexes);

  expect(formatTimeRange(startMs, endMs, 'UTC')).toBe(expected);
});

test('pressing the only selected slot clears the selection', () => {
  expect(pressRows([0, 0])).toBeNull();
});

test('pressing a slot of another lane replaces the selection', () => {
  const selection = toggleSlot(pressRows([0]), 'lane-2', ROWS[1]);

  expect(selection).toMatchObject({ laneId: 'lane-2', startMs: ROWS[1].startMs });
});

test.each([
  ['was taken', { reservations: [buildReservation('10:45', '12:00')] }, ROWS],
  ['has begun', {}, ROWS.slice(1)],
  ['is on a restricted lane', { ineligibilityReasons: [{ code: 'license_expired' }] }, ROWS],
])('a selection that %s resolves to null', (_, laneValues, rows) => {
  expect(resolveSelection(pressRows([0, 1]), [buildGridLane(1, laneValues)], rows)).toBeNull();
});
