import { useMemo, useState } from 'react';
import { useGetStandingsQuery } from '../../api';
import useLiveRefetch from '../live/useLiveRefetch';
import { filterByDivision } from './standings';

/** The live standings query, and its `rows` in the selected `division` (null: overall). */
const useStandings = tournamentId => {
  const query = useGetStandingsQuery({ tournamentId });
  useLiveRefetch(query, tournamentId);
  const [division, setDivision] = useState(null);
  const allRows = query.currentData?.rows;
  const rows = useMemo(() => filterByDivision(allRows ?? [], division), [allRows, division]);
  return { query, rows, division, setDivision };
};

export default useStandings;
