import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../../theme';
import Text from '../Text';

const MEDAL_COLORS = { 1: 'accent', 2: 'silver', 3: 'bronze' };

/** A null `rank` shows a dash. */
const RankBadge = ({ rank }) => {
  const { colors } = useTheme();
  const medalColor = MEDAL_COLORS[rank];
  return (
    <View style={[styles.badge, { backgroundColor: colors[medalColor] }]}>
      <Text
        variant="bodySmall"
        weight="bold"
        color={medalColor ? 'onAccent' : 'textMuted'}
        isNumeric
      >
        {rank ?? '–'}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 28,
    minHeight: 28,
    borderRadius: radius.pill,
  },
});

export default RankBadge;
