import { StyleSheet, View } from 'react-native';
import { radius, useStyles } from '../../theme';
import Text from '../Text';

const MAX_COUNT = 99;

const CountBadge = ({ count, style }) => {
  const styles = useStyles(createStyles);
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text variant="micro" weight="bold" color="onBadge">
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    badge: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: 20,
      minHeight: 20,
      paddingHorizontal: 5,
      borderRadius: radius.pill,
      backgroundColor: colors.badge,
    },
  });

export default CountBadge;
