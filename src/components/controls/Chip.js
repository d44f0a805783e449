import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing, useStyles } from '../../theme';
import Text from '../Text';
import Touchable from './Touchable';

const Chip = ({ label, isSelected, role = 'radio', ...props }) => {
  const styles = useStyles(createStyles);
  return (
    <Touchable role={role} aria-checked={isSelected} style={styles.touchTarget} {...props}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text
          variant="bodySmall"
          weight={isSelected ? 'bold' : 'medium'}
          color={isSelected ? 'onAccent' : 'textMuted'}
          numberOfLines={1}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    touchTarget: { justifyContent: 'center', maxWidth: '100%', minHeight: sizes.touchTarget },
    chip: {
      alignItems: 'center',
      minWidth: sizes.touchTarget,
      paddingHorizontal: 14,
      paddingVertical: spacing.sm,
      borderRadius: radius.pill,
      backgroundColor: colors.surfaceMuted,
    },
    selected: { backgroundColor: colors.accent },
  });

export default Chip;
