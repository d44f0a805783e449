import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetScoreSheetQuery } from '../../../api';
import { isTransientError } from '../../../api/errors';
import { EmptyState, QueryView, Screen, Skeleton } from '../../../components';
import { useDiscipline } from '../../disciplines/hooks';
import useLiveRefetch from '../../live/useLiveRefetch';
import { acceptsScores } from '../../results/standings';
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

  const isRefused = query.isError && !isTransientError(query.error);
  if (discipline && athletes.length > 0 && acceptsScores(sheet.tournament) && !isRefused) {
    return <ScorePad tournament={sheet.tournament} athletes={athletes} discipline={discipline} />;
  }

  const skeleton = <Skeleton cardHeights={[128, 104, 320]} rowCount={0} />;

  const renderUnavailable = ({ tournament }) => {
    if (!acceptsScores(tournament)) {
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
    return discipline ? (
      <EmptyState
        icon="account-group"
        title={t('results:noEntries')}
        message={t('noEntriesMessage')}
        actionLabel={t('import.title')}
        actionIcon="table-arrow-up"
        onAction={() => navigation.navigate('ScoreImport', { tournamentId })}
      />
    ) : (
      skeleton
    );
  };

  return (
    <Screen title={t('title')} subtitle={sheet?.tournament.name}>
      <QueryView query={query} skeleton={skeleton}>
        {renderUnavailable}
      </QueryView>
    </Screen>
  );
};

export default ScoreEntryScreen;
