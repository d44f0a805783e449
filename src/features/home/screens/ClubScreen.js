import { useTranslation } from 'react-i18next';
import { useGetClubOverviewQuery } from '../../../api';
import { IconButton, QueryView, Screen, Skeleton } from '../../../components';
import useLiveEvent from '../../../services/useLiveEvent';
import { useHasRole, useMembership } from '../../clubs/hooks';
import { formatRoles } from '../../members/roles';
import ClubFigures from '../components/ClubFigures';
import ManageSection from '../components/ManageSection';
import MemberSection from '../components/MemberSection';
import MembershipCard from '../components/MembershipCard';
import OpenWorkList from '../components/OpenWorkList';
import SuspensionNotice from '../components/SuspensionNotice';

const ClubScreen = ({ navigation }) => {
  const { t } = useTranslation('home');
  const { club, roles, status } = useMembership();
  const isOrganizer = useHasRole('organizer');
  const overviewQuery = useGetClubOverviewQuery({ clubId: club.id });

  useLiveEvent('membership.changed', () => overviewQuery.refetch());

  if (status === 'suspended') {
    return (
      <Screen title={club.name} isRoot>
        <SuspensionNotice />
      </Screen>
    );
  }
  return (
    <Screen
      title={club.name}
      subtitle={status === 'guest' ? t('club.guest') : formatRoles(roles)}
      isRoot
      actions={
        isOrganizer && (
          <IconButton
            icon="account-plus-outline"
            label={t('setup.hasMembers.title')}
            onPress={() => navigation.navigate('InviteMembers')}
          />
        )
      }
    >
      <QueryView
        query={overviewQuery}
        skeleton={<Skeleton cardHeights={isOrganizer ? [70, 190] : [110]} rowCount={4} />}
      >
        {overview => (
          <>
            {isOrganizer ? <ClubFigures key={club.id} /> : <MembershipCard />}
            <OpenWorkList openWork={overview.openWork} />
            <ManageSection />
            <MemberSection overview={overview} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default ClubScreen;
