import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../theme';
import useBottomInset from './useBottomInset';

// Keeps the focused field and its error above the bottom bar, which sits on the keyboard.
const KEYBOARD_OFFSET = 130;

/** Scrolling content with the screen margin and a gap between its children. */
const ScrollContent = ({ children, contentStyle, ...props }) => {
  const paddingBottom = useBottomInset() + spacing.lg;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      {...props}
    >
      <View style={[styles.content, { paddingBottom }, contentStyle]}>{children}</View>
    </KeyboardAwareScrollView>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});

export default ScrollContent;
