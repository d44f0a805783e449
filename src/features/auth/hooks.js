import { useSelector } from 'react-redux';
import { selectUser } from './authSlice';

/** @returns {import('../../api/generated/types').User} */
export const useCurrentUser = () => useSelector(selectUser);

export const useIsSignedIn = () => useSelector(state => selectUser(state) !== null);
