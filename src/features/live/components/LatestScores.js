import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Row, Text } from '../../../components';
import { getPersonName } from '../../../utils/people';
import useScoreFormatter from '../../results/useScoreFormatter';

/** @param {{ticker: import('../../../api/generated/types').ViewerTicker}} props */
const LatestScores = ({ ticker }) => {
  const { t } = useTranslation('live');
  const formatScore = useScoreFormatter(ticker.discipline);

  return (
    <ListGroup>
      {ticker.latestScores.length === 0 && (
        <ListRow icon="timer-sand" title={t('results:noScores')} subtitle={t('noScoresHint')} />
      )}
      {ticker.latestScores.map(score => (
        <ListRow
          key={score.id}
          title={getPersonName(score)}
          trailing={
            <Row gap="sm">
              <Text variant="caption" color="textMuted">
                {t('results:series', { number: score.series })}
              </Text>
              <Text variant="heading" isNumeric>
                {formatScore(score.score)}
              </Text>
            </Row>
          }
        />
      ))}
    </ListGroup>
  );
};

export default LatestScores;
