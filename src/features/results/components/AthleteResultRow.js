import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Column, ListRow, RankBadge, Text } from '../../../components';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { formatRank } from '../labels';
import useScoreFormatter from '../useScoreFormatter';
import ResultStatusBadge from './ResultStatusBadge';

/** @param {{result: import('../../../api/generated/types').AthleteResult}} props */
const AthleteResultRow = ({ result }) => {
  const { tournament, standing, rankedAthleteCount, finalRank } = result;
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const formatScore = useScoreFormatter(tournament.discipline);
  const rankKey = tournament.format === 'bracket' ? 'athlete.qualificationRank' : 'athlete.rank';

  return (
    <ListRow
      leading={<RankBadge rank={finalRank} />}
      title={tournament.name}
      subtitle={joinDetails(
        formatDate(tournament.startDate),
        t(`disciplines.${tournament.discipline}`),
      )}
      trailing={
        <Column align="flex-end">
          {standing.rank !== null && (
            <Text variant="figure" isNumeric>
              {formatScore(standing.total)}
            </Text>
          )}
          <ResultStatusBadge status={standing.status} />
        </Column>
      }
      onPress={() =>
        navigation.navigate('TournamentDetail', { tournamentId: tournament.id, tab: 'results' })
      }
    >
      {standing.rank !== null && (
        <Text variant="caption" color="textMuted">
          {joinDetails(
            t(rankKey, { rank: formatRank(standing.rank), athleteCount: rankedAthleteCount }),
            standing.divisionRank &&
              t('athlete.divisionRank', {
                division: standing.division,
                rank: formatRank(standing.divisionRank),
              }),
          )}
        </Text>
      )}
    </ListRow>
  );
};

export default AthleteResultRow;
