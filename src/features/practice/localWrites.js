// A `write` is this phone's latest version of a session: `{sessionId, session, sentAt}`. `session`
// is null for a deletion, and `sentAt` is null while the write is in the sync queue.
import { toTrendPoint } from './statistics';

// A response that arrives up to one request timeout after a write may have been read before it.
const RESPONSE_LAG_MS = 15_000;

// `localeCompare` is slow on Hermes, and a history can hold thousands of sessions.
const compareDates = (first, second) => Date.parse(first.date) - Date.parse(second.date);

/** Applies the writes that `items`, received at `fetchedAt`, may not contain. New items go last. */
const applyWrites = (items, writes, fetchedAt, toItem) => {
  const itemsById = new Map(items.map(item => [item.id, item]));
  writes
    .filter(({ sentAt }) => sentAt === null || fetchedAt < sentAt + RESPONSE_LAG_MS)
    .forEach(({ sessionId, session }) => itemsById.set(sessionId, session && toItem(session)));
  return [...itemsById.values()].filter(Boolean).sort(compareDates);
};

/** Returns the trend's points, oldest first. */
export const mergePoints = (points, writes, fetchedAt) =>
  applyWrites(points, writes, fetchedAt, toTrendPoint);

/** Takes and returns sessions with the newest first. */
export const mergeSessions = (sessions, writes, fetchedAt) =>
  applyWrites([...sessions].reverse(), writes, fetchedAt, session => session).reverse();

/** The most recently entered of the `versions` of one session that are present. */
export const findLatestVersion = versions =>
  versions
    .filter(Boolean)
    .sort((first, second) => Date.parse(second.enteredAt) - Date.parse(first.enteredAt))[0];
