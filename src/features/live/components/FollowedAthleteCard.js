import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, Card, Column, Row, StatStrip, Text } from '../../../components';
import { getPersonName } from '../../../utils/people';
import { joinDetails } from '../../../utils/text';
import { sumScores } from '../../disciplines/scores';
import { formatAverage, formatRank } from '../../results/labels';
import { countSeries, PODIUM_RANK_COUNT } from '../../results/standings';
import useScoreFormatter from '../../results/useScoreFormatter';

/** The number of ranks gained by the last change of `rank` that this component saw. */
const useRankGain = rank => {
  const [change, setChange] = useState({ rank, gain: 0 });
  if (rank !== change.rank) {
    setChange({ rank, gain: rank && change.rank ? change.rank - rank : 0 });
  }
  return change.gain;
};

/** @param {{followed: import('../../../api/generated/types').FollowedStanding}} props */
const FollowedAthleteCard = ({ followed: { standing, laneName }, ticker }) => {
  const { t } = useTranslation('live');
  const formatScore = useScoreFormatter(ticker.discipline);
  const rankGain = useRankGain(standing.rank);
  const counts = {
    completedCount: countSeries(standing),
    seriesCount: standing.seriesScores.length,
  };
  const progress =
    counts.completedCount === counts.seriesCount ? t('finished') : t('results:progress', counts);

  const podiumTotal = ticker.leaders[PODIUM_RANK_COUNT - 1]?.total;
  const lastStat =
    standing.rank > PODIUM_RANK_COUNT && podiumTotal
      ? { label: t('toPodium'), value: formatScore(sumScores([podiumTotal, -standing.total])) }
      : { label: t('results:perSeries'), value: formatAverage(standing) };

  return (
    <Card>
      <Row>
        <Avatar person={standing} size={44} isProminent />
        <Column flex={1}>
          <Text variant="heading" numberOfLines={2}>
            {getPersonName(standing)}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(
              laneName,
              standing.status ? t(`results:statuses.${standing.status}`) : progress,
            )}
          </Text>
        </Column>
        {rankGain !== 0 && (
          <Badge
            tone={rankGain > 0 ? 'success' : 'warning'}
            icon={rankGain > 0 ? 'arrow-up' : 'arrow-down'}
            label={t(rankGain > 0 ? 'ranksGained' : 'ranksLost', { count: Math.abs(rankGain) })}
          />
        )}
      </Row>
      <StatStrip
        stats={[
          { label: t('results:rank'), value: formatRank(standing.rank) },
          { label: t('results:total'), value: formatScore(standing.total) },
          lastStat,
        ]}
      />
    </Card>
  );
};

export default FollowedAthleteCard;
