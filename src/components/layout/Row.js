import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** `gap` names a spacing token. */
const Row = ({ gap = 'md', align = 'center', justify, wrap, flex, style, ...props }) => (
  <View
    style={[
      styles.row,
      { gap: spacing[gap], alignItems: align, justifyContent: justify, flex },
      wrap && styles.wrap,
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});

export default Row;
