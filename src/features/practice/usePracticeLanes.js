import { useListPracticeLanesQuery } from '../../api';
import { getToday } from '../../utils/dates';
import { useCurrentClub } from '../clubs/hooks';
import { useDisciplines } from '../disciplines/hooks';

/** The lanes that serve the discipline, with what the user lacks for each on `date`. */
const usePracticeLanes = (disciplineKey, date) => {
  const clubId = useCurrentClub().id;
  const disciplines = useDisciplines();
  // Today's request has no date, so offline its cached response is the last known result.
  const lastKnownLanes = useListPracticeLanesQuery({ clubId }).currentData ?? [];
  const query = useListPracticeLanesQuery(date === getToday() ? { clubId } : { clubId, date });

  const getDistance = key => disciplines.find(entry => entry.key === key)?.distanceMeters;
  const lanes = (query.currentData ?? lastKnownLanes).filter(
    lane =>
      !getDistance(disciplineKey) || getDistance(lane.discipline) === getDistance(disciplineKey),
  );
  return { lanes, refetchLanes: query.refetch };
};

export default usePracticeLanes;
