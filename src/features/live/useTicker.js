import { useIsFocused } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { api, useGetTickerQuery } from '../../api';
import useLiveEvent from '../../services/useLiveEvent';
import useLiveRefetch from './useLiveRefetch';

export const TICKER_POLL_INTERVAL_MS = 10_000;

/** The ticker query. `score.saved` updates its data and sets `pushedAt`; polling is the fallback. */
const useTicker = tournamentId => {
  const dispatch = useDispatch();
  const pollingInterval = useIsFocused() ? TICKER_POLL_INTERVAL_MS : 0;
  const query = useGetTickerQuery({ tournamentId }, { pollingInterval });
  useLiveRefetch(query, tournamentId);

  useLiveEvent('score.saved', pushedTicker => {
    const ticker = query.currentData;
    const isNewer = pushedTicker.standingsVersion > ticker?.standingsVersion;
    if (pushedTicker.tournamentId !== tournamentId || !isNewer) {
      return;
    }
    const data = { ...ticker, ...pushedTicker, pushedAt: Date.now() };
    dispatch(api.util.updateQueryData('getTicker', { tournamentId }, () => data));

    // The event is the same for every viewer, so it does not contain `followed`.
    const scorerId = pushedTicker.latestScores[0]?.userId;
    if (ticker.followed.some(({ standing }) => standing.userId === scorerId)) {
      query.refetch();
    }
  });

  return query;
};

export default useTicker;
