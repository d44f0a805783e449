import { StyleSheet, View } from 'react-native';
import { radius, spacing, useStyles } from '../../theme';
import Text from '../Text';

/** A lane or start number at the start of a list row. */
const NumberTile = ({ number, label, isProminent }) => {
  const styles = useStyles(createStyles);
  return (
    <View aria-label={label} style={[styles.tile, isProminent && styles.prominent]}>
      <Text weight="bold" color={isProminent ? 'onAccent' : 'accentText'} isNumeric>
        {number}
      </Text>
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: 40,
      minHeight: 40,
      paddingHorizontal: spacing.xs,
      borderRadius: radius.tile,
      backgroundColor: colors.accentBackground,
    },
    prominent: { backgroundColor: colors.accent },
  });

export default NumberTile;
