import { useCallback, useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../api/connectionSlice';
import useTournamentRoom from './useTournamentRoom';

export const MIN_REFETCH_INTERVAL_MS = 2000;
// An event that carries the new data updates the query within this time, which cancels the refetch.
const MIN_REFETCH_DELAY_MS = 100;

/** Refetches `query` until its `standingsVersion` reaches the last one that the socket announced. */
const useLiveRefetch = (query, tournamentId) => {
  const { currentData, isFetching, isError, startedTimeStamp, refetch } = query;
  const isOnline = useSelector(selectIsOnline);
  // In state, each announcement would render the screen.
  const announcedVersions = useRef({});
  const timer = useRef(undefined);
  const fetchedVersion = currentData?.standingsVersion;
  const canRefetch = isOnline && !isFetching && !isError;

  const scheduleRefetch = useCallback(() => {
    if (canRefetch && fetchedVersion < announcedVersions.current[tournamentId]) {
      const delayMs = startedTimeStamp + MIN_REFETCH_INTERVAL_MS - Date.now();
      timer.current ??= setTimeout(refetch, Math.max(MIN_REFETCH_DELAY_MS, delayMs));
    }
  }, [canRefetch, fetchedVersion, refetch, startedTimeStamp, tournamentId]);

  useTournamentRoom(tournamentId, version => {
    // Events from different server workers can arrive out of order.
    const latestVersion = Math.max(announcedVersions.current[tournamentId] ?? 0, version);
    announcedVersions.current = { [tournamentId]: latestVersion };
    scheduleRefetch();
  });

  useEffect(() => {
    scheduleRefetch();
    return () => {
      clearTimeout(timer.current);
      timer.current = undefined;
    };
  }, [scheduleRefetch]);
};

export default useLiveRefetch;
