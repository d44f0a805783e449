import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { enterClub } from './clubsSlice';
import { useCurrentClub } from './hooks';

/**
 * Returns `openClub(clubId, routes = [])`, which makes a newly joined club the current one and
 * shows its Home, with `routes` on top. It resolves after the navigation.
 */
const useEnterClub = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const currentClubId = useCurrentClub()?.id;
  const [request, setRequest] = useState(null);

  // The club's routes exist only after the navigator has rendered with the new membership.
  useEffect(() => {
    if (request && request.clubId === currentClubId) {
      navigation.reset({ routes: [{ name: 'Tabs' }, ...request.routes] });
      request.resolve();
    }
  }, [request, currentClubId, navigation]);

  return async (clubId, routes = []) => {
    await dispatch(enterClub(clubId));
    await new Promise(resolve => setRequest({ clubId, routes, resolve }));
  };
};

export default useEnterClub;
