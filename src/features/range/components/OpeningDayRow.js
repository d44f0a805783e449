import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING, Column, Row, Text } from '../../../components';
import { radius, useStyles } from '../../../theme';
import { formatWeekday } from '../../../utils/dates';
import { formatClockRange, toDayFraction } from '../clockTimes';

const getBarPosition = ({ opensAt, closesAt }) => ({
  left: `${toDayFraction(opensAt) * 100}%`,
  right: `${(1 - toDayFraction(closesAt)) * 100}%`,
});

/** @param {{periods: import('../../../api/generated/types').OpeningPeriod[]}} props */
const OpeningDayRow = ({ weekday, periods }) => {
  const { t } = useTranslation('range');
  const styles = useStyles(createStyles);
  const ranges = periods.map(period => formatClockRange(period.opensAt, period.closesAt));
  return (
    <Column accessible gap="sm" style={styles.row}>
      <Row>
        <Text variant="bodySmall" weight="semibold">
          {formatWeekday(weekday)}
        </Text>
        <Text variant="bodySmall" color="textMuted" align="right" isNumeric style={styles.ranges}>
          {ranges.join(', ') || t('hours.closed')}
        </Text>
      </Row>
      <View style={styles.track}>
        {periods.map(period => (
          <View key={period.opensAt} style={[styles.bar, getBarPosition(period)]} />
        ))}
      </View>
    </Column>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: { paddingHorizontal: CARD_PADDING, paddingVertical: 11 },
    ranges: { flex: 1 },
    track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.border },
    bar: {
      position: 'absolute',
      height: 6,
      borderRadius: radius.pill,
      backgroundColor: colors.accent,
    },
  });

export default OpeningDayRow;
