import { StyleSheet, View } from 'react-native';
import Text from '../Text';

/** The label above a control, and its error or hint below. */
const Field = ({ label, hint, error, style, children }) => (
  <View style={[styles.field, style]}>
    {Boolean(label) && (
      <Text variant="label" color="textMuted">
        {label}
      </Text>
    )}
    {children}
    {error && (
      <Text role="alert" variant="caption" weight="medium" color="danger">
        {error.message}
      </Text>
    )}
    {Boolean(hint) && !error && (
      <Text variant="caption" color="textMuted">
        {hint}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: 6 },
});

export default Field;
