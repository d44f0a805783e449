import { useTranslation } from 'react-i18next';
import { ListGroup, SectionHeader } from '../../../components';
import { useHasRole } from '../../clubs/hooks';
import { useCanSell } from '../../marketplace/hooks';
import RouteRow from './RouteRow';
import RouteTiles from './RouteTiles';

const ORGANIZER_ROUTES = [
  'Range',
  'MemberList',
  'WaiverTemplateList',
  'CheckInDesk',
  'PaymentList',
  'Reports',
];

const ManageSection = () => {
  const { t } = useTranslation('home');
  const isOrganizer = useHasRole('organizer');
  const isCoach = useHasRole('coach');
  const canSell = useCanSell();

  if (!isOrganizer && !isCoach && !canSell) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('club.manage')} />
      {isOrganizer && <RouteTiles routes={ORGANIZER_ROUTES} />}
      <ListGroup>
        {isCoach && !isOrganizer && <RouteRow route="Reports" subtitle={t('club.reportsHint')} />}
        {canSell && <RouteRow route="SellerDashboard" subtitle={t('club.shopHint')} />}
        {isOrganizer && <RouteRow route="ModerationQueue" subtitle={t('club.moderationHint')} />}
        {isOrganizer && <RouteRow route="ClubSettings" subtitle={t('club.settingsHint')} />}
      </ListGroup>
    </>
  );
};

export default ManageSection;
