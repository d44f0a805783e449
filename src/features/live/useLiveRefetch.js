import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../api/connectionSlice';
import useTournamentRoom from './useTournamentRoom';

export const MIN_REFETCH_INTERVAL_MS = 2000;

/** Refetches `query` until its `standingsVersion` reaches the last one that the socket announced. */
const useLiveRefetch = (query, tournamentId) => {
  const { currentData, isFetching, isError, startedTimeStamp, refetch } = query;
  const isOnline = useSelector(selectIsOnline);
  const [announcedVersions, setAnnouncedVersions] = useState({});

  // Events from different server workers can arrive out of order.
  useTournamentRoom(tournamentId, version =>
    setAnnouncedVersions(versions => ({
      [tournamentId]: Math.max(versions[tournamentId] ?? 0, version),
    })),
  );

  const isStale = currentData?.standingsVersion < announcedVersions[tournamentId];
  const needsRefetch = isStale && isOnline && !isFetching && !isError;

  useEffect(() => {
    const delayMs = startedTimeStamp + MIN_REFETCH_INTERVAL_MS - Date.now();
    const timer = needsRefetch ? setTimeout(refetch, Math.max(0, delayMs)) : undefined;
    return () => clearTimeout(timer);
  }, [needsRefetch, refetch, startedTimeStamp]);
};

export default useLiveRefetch;
