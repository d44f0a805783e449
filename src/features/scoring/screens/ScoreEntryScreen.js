import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetScoreSheetQuery } from '../../../api';
import { EmptyState, QueryScreen, Screen, ScrollContent, Skeleton } from '../../../components';
import { useDiscipline } from '../../disciplines/hooks';
import useLiveRefetch from '../../live/useLiveRefetch';
import { isActive } from '../../tournaments/status';
import ScorePad from '../components/ScorePad';
import { applyLocalScores } from '../scoreSheet';
import useLocalWrites from '../useLocalWrites';

const ScoreEntryScreen = ({ navigation, route }) => {
  const { tournamentId } = route.params;
  const { t } = useTranslation('scoring');
  const query = useGetScoreSheetQuery({ tournamentId });
  useLiveRefetch(query, tournamentId);
  const sheet = query.currentData;
  const discipline = useDiscipline(sheet?.tournament.discipline);
  const localScores = useLocalWrites('score', tournamentId, sheet?.standingsVersion);
  const athletes = useMemo(
    () => applyLocalScores(sheet?.athletes ?? [], localScores),
    [sheet, localScores],
  );

  const skeleton = <Skeleton cardHeights={[128, 104, 320]} rowCount={0} />;

  const renderEmptyState = tournament => {
    if (!isActive(tournament)) {
      return (
        <EmptyState
          icon="lock"
          title={t('locked.title')}
          message={t(`locked.${tournament.status}`)}
          actionLabel={t('history.title')}
          actionIcon="history"
          onAction={() => navigation.navigate('ScoreHistory', { tournamentId })}
        />
      );
    }
    return (
      <EmptyState
        icon="account-group"
        title={t('results:noEntries')}
        message={t('noEntriesMessage')}
        actionLabel={t('import.title')}
        actionIcon="table-arrow-up"
        onAction={() => navigation.navigate('ScoreImport', { tournamentId })}
      />
    );
  };

  const renderScreen = ({ tournament }) =>
    discipline && athletes.length > 0 && isActive(tournament) ? (
      <ScorePad
        key={tournamentId}
        tournament={tournament}
        athletes={athletes}
        discipline={discipline}
      />
    ) : (
      <Screen title={t('title')} subtitle={tournament.name}>
        {discipline ? <ScrollContent>{renderEmptyState(tournament)}</ScrollContent> : skeleton}
      </Screen>
    );

  return (
    <QueryScreen query={query} title={t('title')} skeleton={skeleton}>
      {renderScreen}
    </QueryScreen>
  );
};

export default ScoreEntryScreen;
