import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { spacing, useStyles } from '../../theme';
import useBottomInset from './useBottomInset';

/** Holds a screen's primary action above the home indicator and the keyboard. */
const BottomBar = ({ children }) => {
  const styles = useStyles(createStyles);
  const bottomInset = useBottomInset();
  const paddingBottom = Math.max(bottomInset, spacing.md);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - spacing.md }}>
      <View style={[styles.bar, { paddingBottom }]}>{children}</View>
    </KeyboardStickyView>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    bar: {
      gap: 10,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });

export default BottomBar;
