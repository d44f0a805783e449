import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { api, useGetBracketQuery } from '../../../api';
import { SectionHeader, TileGrid, useCsvExport } from '../../../components';
import { isActive } from '../../tournaments/status';
import { isOnPodium } from '../standings';
import useScoreFormatter from '../useScoreFormatter';
import Podium from './Podium';

/** The bracket of `division` decides its medals; without one, its ranking does. */
const useMedalists = (tournament, rows, division) => {
  const formatScore = useScoreFormatter(tournament.discipline);
  const isFinished = tournament.status === 'finished';
  const hasBracket = tournament.format === 'bracket';
  const { currentData: bracket } = useGetBracketQuery(
    { tournamentId: tournament.id },
    { skip: !isFinished || !hasBracket },
  );
  if (!isFinished || (hasBracket && !bracket)) {
    return [];
  }
  return bracket?.matches.some(match => match.division === division)
    ? bracket.placements.filter(placement => placement.division === division).filter(isOnPodium)
    : rows.filter(isOnPodium).map(row => ({ ...row, caption: formatScore(row.total) }));
};

const getTitleKey = ({ status, format }) => {
  if (status !== 'finished') {
    return 'provisionalResults';
  }
  return format === 'bracket' ? 'qualification' : 'finalResults';
};

const ResultsHeader = ({ tournament, rows, division }) => {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const medalists = useMedalists(tournament, rows, division);
  const [exportCsv] = useCsvExport(api.endpoints.exportStandings, 'results.csv');
  const params = { tournamentId: tournament.id };

  const tiles = [
    { icon: 'dialpad', label: t('enterScores'), screen: 'ScoreEntry' },
    { icon: 'table-arrow-up', label: t('importScores'), screen: 'ScoreImport' },
    { icon: 'history', label: t('scoring:history.title'), screen: 'ScoreHistory' },
  ].map(({ screen, ...tile }) => ({ ...tile, onPress: () => navigation.navigate(screen, params) }));

  return (
    <>
      {tournament.isOfficial && isActive(tournament) && <TileGrid tiles={tiles} />}
      {medalists.length > 0 && <Podium medalists={medalists} />}
      {rows.length > 0 && (
        <SectionHeader
          title={t(getTitleKey(tournament))}
          actionLabel={t('export')}
          onAction={() => exportCsv(params)}
        />
      )}
    </>
  );
};

export default ResultsHeader;
