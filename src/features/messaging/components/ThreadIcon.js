import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components';
import { radius, useStyles } from '../../../theme';
import { THREAD_ICONS } from '../threads';

/** The counterpart of `Avatar` for a group or an announcement audience. */
const ThreadIcon = ({ kind, size = 40 }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <Icon name={THREAD_ICONS[kind]} color="onAccent" />
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.accent,
    },
  });

export default ThreadIcon;
