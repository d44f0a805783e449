import { useSelector } from 'react-redux';
import { useCurrentUser } from '../auth/hooks';
import { selectActingAthleteId, selectCurrentOwnMembership } from './clubsSlice';

export const PARTICIPANT_ROLES = ['organizer', 'coach', 'athlete', 'seller'];
// The other roles of a member who is made a guest have no effect.
const GUEST_ROLES = ['athlete', 'follower'];

const hasRole = (membership, role) =>
  membership?.roles.includes(role) && (membership.status !== 'guest' || GUEST_ROLES.includes(role));

const selectMembership = state => selectCurrentOwnMembership(state)?.membership;

/** @returns {import('../../api/generated/types').Membership} */
export const useMembership = () => useSelector(selectMembership);

/** @returns {import('../../api/generated/types').Club} */
export const useCurrentClub = () => useMembership()?.club;

/** Whether the user has at least one of `roles` in the current club. */
export const useHasRole = (...roles) =>
  useSelector(state => roles.some(role => hasRole(selectMembership(state), role)));

export const useIsGuest = () => useMembership()?.status === 'guest';

/** The people whom the user books, signs and pays for: themselves and their children. */
export const useManagedAthletes = () => {
  const user = useCurrentUser();
  const dependents = useSelector(selectCurrentOwnMembership)?.dependents ?? [];
  return useHasRole(...PARTICIPANT_ROLES) ? [user, ...dependents] : dependents;
};

/** Whether the user may book, train, order and write here, for themselves or for a child. */
export const useIsParticipant = () => {
  const isActive = useMembership()?.status === 'active';
  return useManagedAthletes().length > 0 && isActive;
};

/** The athlete chosen in `AthleteSwitcher`; undefined for a read-only follower. */
export const useActingAthlete = () => {
  const athletes = useManagedAthletes();
  const athleteId = useSelector(selectActingAthleteId);
  return athletes.find(athlete => athlete.id === athleteId) ?? athletes[0];
};
