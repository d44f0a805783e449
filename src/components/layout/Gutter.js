import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** Gives the screen margin to fixed content above a list, such as a search input. */
const Gutter = ({ children }) => <View style={styles.gutter}>{children}</View>;

const styles = StyleSheet.create({
  gutter: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});

export default Gutter;
