import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetScoreSheetQuery, useListScoreHistoryInfiniteQuery } from '../../../api';
import { Banner, ChipBar, EmptyState, Gutter, QueryList, Screen } from '../../../components';
import { getPersonName } from '../../../utils/people';
import useLiveRefetch from '../../live/useLiveRefetch';
import useScoreFormatter from '../../results/useScoreFormatter';
import SyncBanner from '../../sync/components/SyncBanner';
import { isActive } from '../../tournaments/status';
import ScoreHistoryRow from '../components/ScoreHistoryRow';

const ScoreHistoryScreen = ({ navigation, route }) => {
  const { tournamentId, userId } = route.params;
  const { t } = useTranslation('scoring');
  const [filter, setFilter] = useState('all');
  const sheetQuery = useGetScoreSheetQuery({ tournamentId });
  useLiveRefetch(sheetQuery, tournamentId);
  const historyQuery = useListScoreHistoryInfiniteQuery({
    tournamentId,
    userId: filter === 'athlete' ? userId : undefined,
    excludeCurrent: filter === 'uncounted',
  });
  const { tournament, athletes, isOrganizer } = sheetQuery.currentData ?? {};
  const formatScore = useScoreFormatter(tournament?.discipline);
  const athlete = athletes?.find(other => other.userId === userId);
  const canRestore = isOrganizer && isActive(tournament);

  const filters = [
    { value: 'all', label: t('all') },
    { value: 'uncounted', label: t('history.uncounted') },
    athlete && { value: 'athlete', label: getPersonName(athlete) },
  ].filter(Boolean);

  return (
    <Screen title={t('history.title')} subtitle={tournament?.name}>
      <Gutter>
        <SyncBanner offlineKey="scoring:offline" />
        {isOrganizer && tournament.status === 'finished' && (
          <Banner
            message={t('locked.finished')}
            actionLabel={t('history.showTournament')}
            onAction={() =>
              navigation.navigate('TournamentDetail', { tournamentId, tab: 'info' }, { pop: true })
            }
          />
        )}
      </Gutter>
      <ChipBar options={filters} value={filter} onChange={setFilter} />
      <QueryList
        query={historyQuery}
        renderItem={({ item }) => (
          <ScoreHistoryRow item={item} formatScore={formatScore} canRestore={canRestore} />
        )}
        emptyState={
          <EmptyState
            icon="history"
            title={t('history.empty')}
            message={t('history.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

export default ScoreHistoryScreen;
