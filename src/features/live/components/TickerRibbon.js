import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Row, Text } from '../../../components';
import { spacing, useStyles } from '../../../theme';
import { getPersonName } from '../../../utils/people';
import { useDiscipline } from '../../disciplines/hooks';
import { getLastName } from '../../results/names';
import useScoreFormatter from '../../results/useScoreFormatter';

/** @param {{ticker: import('../../../api/generated/types').ViewerTicker, seriesCount: number}} props */
const TickerRibbon = ({ ticker, seriesCount }) => {
  const { t } = useTranslation('live');
  const styles = useStyles(createStyles);
  const discipline = useDiscipline(ticker.discipline);
  const formatScore = useScoreFormatter(ticker.discipline);
  const shotCount = discipline ? seriesCount * discipline.shotsPerSeries : '';

  return (
    <View role="marquee" aria-label={t('ticker')} style={styles.ribbon}>
      <View style={styles.eventCode}>
        <Text variant="bodySmall" weight="extraBold" color="onAccent">
          {t(`eventCodes.${ticker.discipline}`, { shotCount })}
        </Text>
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.leaders}
      >
        {ticker.leaders.length === 0 && (
          <Text variant="bodySmall" color="textMuted">
            {t('results:noScores')}
          </Text>
        )}
        {ticker.leaders.map(leader => (
          <Row key={leader.userId} gap="xs">
            <Text variant="bodySmall" color="textMuted">
              {leader.rank}
            </Text>
            <Text variant="bodySmall" weight="medium">
              {leader.name ? getLastName(leader.name) : getPersonName(leader)}
            </Text>
            <Text variant="bodySmall" weight="bold" color="accentText" isNumeric>
              {formatScore(leader.total)}
            </Text>
          </Row>
        ))}
      </ScrollView>
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    ribbon: { flexDirection: 'row', minHeight: 36, backgroundColor: colors.background },
    eventCode: {
      justifyContent: 'center',
      paddingHorizontal: spacing.md,
      backgroundColor: colors.accent,
    },
    leaders: { alignItems: 'center', gap: 14, paddingHorizontal: 14 },
  });

export default TickerRibbon;
