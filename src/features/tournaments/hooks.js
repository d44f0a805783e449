import { useDispatch } from 'react-redux';
import { useThrottledCallback } from 'use-debounce';
import { api, useGetTournamentScheduleQuery } from '../../api';
import useLiveEvent from '../../services/useLiveEvent';
import useTournamentRoom from '../live/useTournamentRoom';
import useScoreEntryPrefetch from '../scoring/useScoreEntryPrefetch';

const MIN_REFETCH_INTERVAL_MS = 2000;

/** Refetches the tournament when its status, entries or schedule change on another phone. */
export const useTournamentUpdates = (tournamentId, tournament) => {
  const dispatch = useDispatch();
  const refetchTournament = useThrottledCallback(
    () => dispatch(api.util.invalidateTags(['tournaments'])),
    MIN_REFETCH_INTERVAL_MS,
  );

  useTournamentRoom(tournamentId);
  useLiveEvent('standings.changed', event => {
    if (event.tournamentId === tournamentId) {
      refetchTournament();
    }
  });
  useLiveEvent('score.saved', ticker => {
    const isOutdated = ticker.status !== tournament?.status || !tournament.hasScores;
    if (ticker.tournamentId === tournamentId && isOutdated) {
      refetchTournament();
    }
  });
  useLiveEvent('notification.created', ({ link }) => {
    if (link === `tournaments/${tournamentId}`) {
      refetchTournament();
    }
  });
};

/** Keeps what officials and entrants need on the range in the offline cache. */
export const useOfflinePrefetch = (tournamentId, tournament) => {
  const isOfficial = Boolean(tournament?.isOfficial);
  const hasEntry = tournament?.viewerEntries.length > 0;
  useGetTournamentScheduleQuery({ tournamentId }, { skip: !isOfficial && !hasEntry });
  useScoreEntryPrefetch(tournamentId, isOfficial);
};
