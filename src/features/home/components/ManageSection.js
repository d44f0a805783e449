import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../../components';
import { useMembership } from '../../clubs/hooks';
import RouteTiles from './RouteTiles';

const ROLES_BY_ROUTE = {
  Range: ['organizer'],
  MemberList: ['organizer'],
  WaiverTemplateList: ['organizer'],
  CheckInDesk: ['organizer'],
  PaymentList: ['organizer'],
  Reports: ['organizer', 'coach'],
  SellerDashboard: ['seller'],
};

const ManageSection = () => {
  const { t } = useTranslation('home');
  const { roles } = useMembership();
  const routes = Object.keys(ROLES_BY_ROUTE).filter(route =>
    ROLES_BY_ROUTE[route].some(role => roles.includes(role)),
  );

  return (
    routes.length > 0 && (
      <>
        <SectionHeader title={t('club.manage')} />
        <RouteTiles routes={routes} />
      </>
    )
  );
};

export default ManageSection;
