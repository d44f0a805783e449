import { StyleSheet, View } from 'react-native';
import { radius, useStyles } from '../../theme';

/** `fraction` is 0 to 1. `label` is read by screen readers. */
const ProgressBar = ({ fraction, label }) => {
  const styles = useStyles(createStyles);
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    track: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.border },
    fill: { height: 6, borderRadius: radius.pill, backgroundColor: colors.accent },
  });

export default ProgressBar;
