import { useMemo } from 'react';
import { useGetBracketQuery } from '../../api';
import useLiveRefetch from '../live/useLiveRefetch';
import useLocalWrites from '../scoring/useLocalWrites';
import { applyMatchResult } from './matches';

/** The live bracket query, and its `matches` with this phone's unsent results applied. */
const useBracket = tournamentId => {
  const query = useGetBracketQuery({ tournamentId });
  useLiveRefetch(query, tournamentId);
  const bracket = query.currentData;
  const localResults = useLocalWrites('matchResult', tournamentId, bracket?.standingsVersion);

  const matches = useMemo(
    () =>
      localResults
        .filter(write => write.syncState !== 'failed')
        .map(write => write.body)
        .reduce(applyMatchResult, bracket?.matches ?? []),
    [bracket, localResults],
  );
  const getSyncState = match =>
    localResults.filter(write => write.body.matchId === match.id).at(-1)?.syncState ?? 'synced';

  return { query, matches, getSyncState };
};

export default useBracket;
