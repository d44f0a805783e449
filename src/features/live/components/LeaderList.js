import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, RankBadge, Row, Text } from '../../../components';
import { getPersonName } from '../../../utils/people';
import { PODIUM_RANK_COUNT } from '../../results/standings';
import useScoreFormatter from '../../results/useScoreFormatter';

/** @param {{ticker: import('../../../api/generated/types').ViewerTicker}} props */
const LeaderList = ({ ticker }) => {
  const { t } = useTranslation('live');
  const formatScore = useScoreFormatter(ticker.discipline);
  if (ticker.leaders.length === 0) {
    return <Text color="textMuted">{t('waiting')}</Text>;
  }
  return (
    <Column style={styles.list}>
      {ticker.leaders.slice(0, PODIUM_RANK_COUNT).map(leader => (
        <Row key={leader.userId}>
          <RankBadge rank={leader.rank} />
          <Text weight="medium" numberOfLines={1} style={styles.name}>
            {getPersonName(leader)}
          </Text>
          <Text variant="heading" isNumeric>
            {formatScore(leader.total)}
          </Text>
        </Row>
      ))}
    </Column>
  );
};

const styles = StyleSheet.create({
  list: { gap: 6 },
  name: { flex: 1 },
});

export default LeaderList;
