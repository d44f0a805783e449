import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import { radius, spacing, tones, useTheme } from '../../../theme';
import { formatDate } from '../../../utils/dates';

const DateTile = ({ date, tone }) => {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Text variant="label" color={foreground}>
        {formatDate(date, 'monthShort')}
      </Text>
      <Text variant="title" color={foreground} isNumeric>
        {formatDate(date, 'day')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', minWidth: 56, padding: spacing.sm, borderRadius: radius.control },
});

export default DateTile;
