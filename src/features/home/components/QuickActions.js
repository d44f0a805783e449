import { useHasRole, useIsGuest, useIsParticipant } from '../../clubs/hooks';
import RouteTiles from './RouteTiles';

const ACTION_COUNT = 3;

/** The three most useful shortcuts for the user's roles. */
const QuickActions = () => {
  const isGuest = useIsGuest();
  const isOrganizer = useHasRole('organizer');
  const isCoach = useHasRole('coach');
  const isSeller = useHasRole('seller');
  const isAthlete = useHasRole('athlete');
  const canBook = useIsParticipant();

  const memberRoutes = [
    isOrganizer && 'CheckInDesk',
    isCoach && 'Training',
    isSeller && 'SellerDashboard',
    canBook && 'BookLane',
    isAthlete && 'StartPractice',
    canBook && 'RangePass',
  ];
  return (
    <RouteTiles
      routes={isGuest ? ['RangePass'] : memberRoutes.filter(Boolean).slice(0, ACTION_COUNT)}
    />
  );
};

export default QuickActions;
