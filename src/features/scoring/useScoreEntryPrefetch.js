import { useGetBracketQuery, useGetScoreSheetQuery } from '../../api';
import useLiveRefetch from '../live/useLiveRefetch';

/** Keeps what an official needs for scoring without a connection in the response cache. */
const useScoreEntryPrefetch = (tournamentId, isOfficial) => {
  const options = { skip: !isOfficial };
  useLiveRefetch(useGetScoreSheetQuery({ tournamentId }, options), tournamentId);
  useLiveRefetch(useGetBracketQuery({ tournamentId }, options), tournamentId);
};

export default useScoreEntryPrefetch;
