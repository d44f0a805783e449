import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components';
import { useHasRole, useIsGuest, useIsParticipant } from '../../clubs/hooks';
import RouteRow from './RouteRow';
import RouteTiles from './RouteTiles';

const ACTION_COUNT = 3;

/** The three most useful shortcuts for the user's roles. */
const QuickActions = () => {
  const { t } = useTranslation('home');
  const isGuest = useIsGuest();
  const isOrganizer = useHasRole('organizer');
  const isCoach = useHasRole('coach');
  const isSeller = useHasRole('seller');
  const isAthlete = useHasRole('athlete');
  const canBook = useIsParticipant();

  if (isGuest) {
    return (
      <ListGroup>
        <RouteRow route="RangePass" subtitle={t('rangePassHint')} />
      </ListGroup>
    );
  }
  const routes = [
    isOrganizer && 'CheckInDesk',
    isCoach && 'Training',
    isSeller && 'SellerDashboard',
    canBook && 'BookLane',
    isAthlete && 'StartPractice',
    canBook && 'RangePass',
  ];
  return <RouteTiles routes={routes.filter(Boolean).slice(0, ACTION_COUNT)} />;
};

export default QuickActions;
