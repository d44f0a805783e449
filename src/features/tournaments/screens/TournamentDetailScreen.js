import { useTranslation } from 'react-i18next';
import { useGetTournamentQuery } from '../../../api';
import { QueryView, Screen, Skeleton, UnderlineTabs } from '../../../components';
import BracketTab from '../../brackets/components/BracketTab';
import useHostClub from '../../clubs/useHostClub';
import ResultsTab from '../../results/components/ResultsTab';
import StandingsTab from '../../results/components/StandingsTab';
import InfoTab from '../components/detail/InfoTab';
import PrimaryActionBar from '../components/detail/PrimaryActionBar';
import TournamentHeader from '../components/detail/TournamentHeader';
import ScheduleTab from '../components/schedule/ScheduleTab';
import { useOfflinePrefetch, useTournamentUpdates } from '../hooks';

const TABS = {
  info: InfoTab,
  schedule: ScheduleTab,
  bracket: BracketTab,
  results: ResultsTab,
  standings: StandingsTab,
};

const listTabNames = tournament =>
  Object.keys(TABS).filter(name => name !== 'bracket' || tournament?.format === 'bracket');

const TournamentDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation('tournaments');
  const { tournamentId, tab: requestedTab } = route.params;
  const tournamentQuery = useGetTournamentQuery({ tournamentId });
  const tournament = tournamentQuery.currentData;
  useHostClub(tournament?.clubId);
  useTournamentUpdates(tournamentId, tournament);
  useOfflinePrefetch(tournamentId, tournament);

  const tabNames = listTabNames(tournament);
  const tab = tabNames.includes(requestedTab) ? requestedTab : 'info';
  const Tab = TABS[tab];

  return (
    <Screen header={<TournamentHeader tournament={tournament} />}>
      {tournament && (
        <UnderlineTabs
          options={tabNames.map(value => ({ value, label: t(`tabNames.${value}`) }))}
          value={tab}
          onChange={value => navigation.setParams({ tab: value })}
        />
      )}
      <QueryView
        query={tournamentQuery}
        isScrollable={tab === 'info'}
        skeleton={<Skeleton cardHeights={[36, 120]} />}
      >
        {() => <Tab key={tournamentId} tournament={tournament} />}
      </QueryView>
      {tournament && tab === 'info' && <PrimaryActionBar tournament={tournament} />}
    </Screen>
  );
};

export default TournamentDetailScreen;
