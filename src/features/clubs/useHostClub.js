import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { switchClub } from './clubsSlice';
import { useCurrentClub } from './hooks';

/** A link can lead to a record of another of the user's clubs, which then becomes current. */
const useHostClub = hostClubId => {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const currentClubId = useCurrentClub()?.id;

  useEffect(() => {
    if (isFocused && hostClubId && hostClubId !== currentClubId) {
      dispatch(switchClub(hostClubId));
    }
  }, [dispatch, isFocused, hostClubId, currentClubId]);
};

export default useHostClub;
