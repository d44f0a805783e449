import { StyleSheet, View } from 'react-native';
import { radius, useStyles } from '../../theme';
import ListRow from '../display/ListRow';

/** A `ListRow` that toggles `value`. */
const SwitchRow = ({ value, onChange, ...props }) => {
  const styles = useStyles(createStyles);
  const track = (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <View style={[styles.thumb, value && styles.checkedThumb]} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={track}
      {...props}
    />
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.track },
    checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
    thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.paper },
    checkedThumb: { backgroundColor: colors.onAccent },
  });

export default SwitchRow;
