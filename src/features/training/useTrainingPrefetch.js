import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '../../api';
import { useCurrentUser } from '../auth/hooks';
import { useCurrentClub, useHasRole, useMembership } from '../clubs/hooks';
import { SESSION_PAGE_SIZE } from '../practice/hooks';

const fetchOnce = (endpoint, args) => endpoint.initiate(args, { subscribe: false });

const prefetchPractice = (clubId, userId) => dispatch => {
  dispatch(fetchOnce(api.endpoints.listPracticeSessions, { userId, limit: SESSION_PAGE_SIZE }));
  dispatch(fetchOnce(api.endpoints.getPracticeTrend, { userId }));
  dispatch(fetchOnce(api.endpoints.listPracticeLanes, { clubId }));
};

const prefetchRosters = (clubId, coachId) => async dispatch => {
  const { data: groups = [] } = await dispatch(fetchOnce(api.endpoints.listGroups, { clubId }));
  groups
    .filter(group => group.coachId === coachId)
    .forEach(group => dispatch(fetchOnce(api.endpoints.getRoster, { groupId: group.id })));
};

/** Fills the response cache with what practice and roll calls need on a range without a signal. */
const useTrainingPrefetch = () => {
  const dispatch = useDispatch();
  const userId = useCurrentUser()?.id;
  const clubId = useCurrentClub()?.id;
  const isActive = useMembership()?.status === 'active';
  const isAthlete = useHasRole('athlete') && isActive;
  const isCoach = useHasRole('coach') && isActive;

  useEffect(() => {
    if (isAthlete) {
      dispatch(prefetchPractice(clubId, userId));
    }
    if (isCoach) {
      dispatch(prefetchRosters(clubId, userId));
    }
  }, [dispatch, clubId, userId, isAthlete, isCoach]);
};

export default useTrainingPrefetch;
