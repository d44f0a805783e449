import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Icon, Row, Text, Touchable } from '../../../components';
import { sizes, spacing } from '../../../theme';
import { formatNumber } from '../../../utils/numbers';
import { getPersonName } from '../../../utils/people';
import { sumScores } from '../../disciplines/scores';
import ResultStatusBadge from '../../results/components/ResultStatusBadge';
import { formatAthleteDetails } from '../labels';
import { findScore, getTotal, listSeriesNumbers } from '../scoreSheet';
import LaneTile from './LaneTile';
import SeriesCell from './SeriesCell';

const CELL_PADDING = 2.5;

/** @param {{athlete: import('../../../api/generated/types').ScoreSheetAthlete}} props */
const AthleteScoreCard = ({
  athlete,
  seriesCount,
  selectedSeries,
  formatScore,
  isCompact,
  onSelectSeries,
  onChangeAthlete,
}) => {
  const { t } = useTranslation('scoring');
  const name = getPersonName(athlete);
  const penaltyPoints = sumScores(athlete.penalties.map(penalty => penalty.points));

  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <Row gap="sm">
        <Touchable
          aria-label={t('changeAthlete', { name, details: formatAthleteDetails(athlete) })}
          onPress={onChangeAthlete}
          style={styles.athlete}
        >
          <LaneTile athlete={athlete} />
          <Column flex={1}>
            <Row gap="xs">
              <Text variant="heading" numberOfLines={1} style={styles.name}>
                {name}
              </Text>
              <Icon name="chevron-down" size={18} color="textMuted" />
            </Row>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {formatAthleteDetails(athlete)}
            </Text>
          </Column>
        </Touchable>
        <ResultStatusBadge status={athlete.status} />
        <Column align="flex-end" accessible>
          <Text variant="label" color={penaltyPoints > 0 ? 'warning' : 'textMuted'}>
            {penaltyPoints > 0
              ? t('results:penalty', { points: formatNumber(penaltyPoints) })
              : t('results:total')}
          </Text>
          <Text variant="heading" isNumeric>
            {formatScore(getTotal(athlete))}
          </Text>
        </Column>
      </Row>
      <View role="radiogroup" style={styles.cells}>
        {listSeriesNumbers(seriesCount).map(series => (
          <View key={series} style={styles.cell}>
            <SeriesCell
              series={series}
              score={findScore(athlete, series)}
              formatScore={formatScore}
              isSelected={series === selectedSeries}
              onPress={() => onSelectSeries(series)}
            />
          </View>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 10 },
  compactCard: { gap: spacing.xs, padding: spacing.sm },
  athlete: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
  },
  name: { flexShrink: 1 },
  cells: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '16.66%', padding: CELL_PADDING },
});

export default AthleteScoreCard;
