import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import { radius, spacing, useStyles } from '../../../theme';

/** The number in the athlete's lane name, or else the start number. */
const LaneTile = ({ athlete }) => {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.tile}>
      <Text variant="heading" color="accentText" isNumeric>
        {athlete.laneName?.match(/\d+/g)?.at(-1) ?? athlete.startNumber}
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
      height: 40,
      paddingHorizontal: spacing.xs,
      borderRadius: radius.tile,
      backgroundColor: colors.accentBackground,
    },
  });

export default LaneTile;
