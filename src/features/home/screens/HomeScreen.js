import { useGetHomeQuery } from '../../../api';
import { QueryView, Screen, Skeleton } from '../../../components';
import useLiveEvent from '../../../services/useLiveEvent';
import { useMembership } from '../../clubs/hooks';
import LiveCard from '../../live/components/LiveCard';
import SyncBanner from '../../sync/components/SyncBanner';
import CoachedGroups from '../components/CoachedGroups';
import FollowedAthletes from '../components/FollowedAthletes';
import HomeHeader from '../components/HomeHeader';
import OpenWorkList from '../components/OpenWorkList';
import PendingWaiverCard from '../components/PendingWaiverCard';
import QuickActions from '../components/QuickActions';
import SetupChecklist from '../components/SetupChecklist';
import SuspensionNotice from '../components/SuspensionNotice';
import UpcomingList from '../components/UpcomingList';

const HomeScreen = () => {
  const { club, status } = useMembership();
  const homeQuery = useGetHomeQuery({ clubId: club.id });
  useLiveEvent('notification.created', () => homeQuery.refetch());
  useLiveEvent('membership.changed', () => homeQuery.refetch());

  if (status === 'suspended') {
    return (
      <Screen header={<HomeHeader />}>
        <SuspensionNotice />
      </Screen>
    );
  }
  return (
    <Screen header={<HomeHeader />}>
      <QueryView query={homeQuery} skeleton={<Skeleton cardHeights={[188, 92]} rowCount={3} />}>
        {home => (
          <>
            <SyncBanner />
            {home.setup && <SetupChecklist setup={home.setup} />}
            {home.pendingWaivers.length > 0 && <PendingWaiverCard waivers={home.pendingWaivers} />}
            <FollowedAthletes athletes={home.followedAthletes} />
            {home.liveTournaments.map(tournament => (
              <LiveCard key={tournament.id} tournament={tournament} />
            ))}
            <QuickActions />
            <OpenWorkList openWork={home.openWork} hasLargeTitle />
            <CoachedGroups groups={home.coachedGroups} />
            <UpcomingList home={home} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default HomeScreen;
