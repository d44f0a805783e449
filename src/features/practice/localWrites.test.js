import {
  buildPoint,
  buildPracticeSession,
  buildSeriesTotals,
} from '../../../test/fixtures/practice';
import { findLatestVersion, mergePoints, mergeSessions } from './localWrites';

const FETCHED_AT = Date.parse('2027-03-01T12:00:00Z');

const buildWrite = (values, sentAt = null) => {
  const session = buildPracticeSession({
    status: 'finished',
    series: buildSeriesTotals(100),
    ...values,
  });
  return { sessionId: session.id, session, sentAt };
};

const listIds = items => items.map(({ id }) => id);

test('an unsent date change reorders the trend', () => {
  const points = [buildPoint('a', 600), buildPoint('b', 610)];
  const writes = [buildWrite({ id: 'b', date: '2027-01-15' })];

  expect(listIds(mergePoints(points, writes, FETCHED_AT))).toEqual(['b', 'a']);
});

test('an unsent deletion removes the session', () => {
  const writes = [{ sessionId: 'a', session: null, sentAt: null }];

  expect(mergePoints([buildPoint('a', 600)], writes, FETCHED_AT)).toEqual([]);
});

test('a new session is listed before the others of its date', () => {
  const sessions = [buildPracticeSession({ id: 'b' }), buildPracticeSession({ id: 'a' })];

  expect(listIds(mergeSessions(sessions, [buildWrite({ id: 'c' })], FETCHED_AT))).toEqual([
    'c',
    'b',
    'a',
  ]);
});

test('a sent session stays visible when the response may have been read before it', () => {
  expect(mergeSessions([], [buildWrite({}, FETCHED_AT - 1000)], FETCHED_AT)).toHaveLength(1);
});

test('a sent session that a later response lacks was deleted elsewhere', () => {
  expect(mergeSessions([], [buildWrite({}, FETCHED_AT - 60_000)], FETCHED_AT)).toEqual([]);
});

test('findLatestVersion compares instants rather than their text', () => {
  const laterVersion = { enteredAt: '2027-03-01T11:00:00.500000Z' };

  expect(findLatestVersion([{ enteredAt: '2027-03-01T11:00:00Z' }, null, laterVersion])).toBe(
    laterVersion,
  );
});
