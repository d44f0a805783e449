import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import {
  api,
  useGetPracticeSessionQuery,
  useGetPracticeTrendQuery,
  useListPracticeSessionsInfiniteQuery,
} from '../../api';
import { selectCachedAt } from '../../api/connectionSlice';
import { getListItems } from '../../api/pagination';
import { useCurrentUser } from '../auth/hooks';
import { findLatestVersion, mergePoints, mergeSessions } from './localWrites';
import { selectLocalWrites } from './practiceSlice';

// Sessions are listed with their shots, so a page is shorter than usual.
export const SESSION_PAGE_SIZE = 15;
const NO_WRITES = [];

const useLocalWrites = userId => {
  const isOwnPractice = useCurrentUser().id === userId;
  return useSelector(state => (isOwnPractice ? selectLocalWrites(state) : NO_WRITES));
};

const useFetchedAt = query =>
  useSelector(state => selectCachedAt(state, query.requestId)) ??
  // During a refetch, the age of the data on screen is unknown.
  (query.isFetching ? 0 : (query.fulfilledTimeStamp ?? 0));

/** An athlete's loaded sessions, newest first, including those that only this phone has. */
export const usePracticeSessions = userId => {
  const query = useListPracticeSessionsInfiniteQuery({ userId, limit: SESSION_PAGE_SIZE });
  const writes = useLocalWrites(userId);
  const fetchedAt = useFetchedAt(query);
  const sessions = useMemo(
    () => mergeSessions(getListItems(query.currentData), writes, fetchedAt),
    [query.currentData, writes, fetchedAt],
  );
  return { query, sessions };
};

/** An athlete's trend points, oldest first, including those that only this phone has. */
export const usePracticeTrend = userId => {
  const query = useGetPracticeTrendQuery({ userId });
  const writes = useLocalWrites(userId);
  const fetchedAt = useFetchedAt(query);
  const points = useMemo(
    () => (query.currentData ? mergePoints(query.currentData.points, writes, fetchedAt) : []),
    [query.currentData, writes, fetchedAt],
  );
  return {
    query,
    points,
    athlete: query.currentData?.athlete,
    coaches: query.currentData?.coaches ?? [],
  };
};

/**
 * The query of one session. Its data holds the newest version from the server, the loaded list or
 * this phone, so it has data offline and before the server knows the session.
 */
export const usePracticeSessionQuery = sessionId => {
  const userId = useCurrentUser().id;
  const query = useGetPracticeSessionQuery({ sessionId });
  const list = api.endpoints.listPracticeSessions.useInfiniteQueryState({
    userId,
    limit: SESSION_PAGE_SIZE,
  });
  const writes = useLocalWrites(userId).filter(write => write.sessionId === sessionId);
  const session = findLatestVersion([
    ...writes.map(write => write.session),
    query.currentData?.session,
    getListItems(list.currentData).find(({ id }) => id === sessionId),
  ]);
  if (!session) {
    return query;
  }
  const currentData = { laneName: null, feedback: [], ...query.currentData, session };
  return { ...query, isError: false, currentData };
};
