import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import Chip from './Chip';
import useScrollToItem from './useScrollToItem';

/**
 * A scrolling single-choice filter over `options: [{value, label}]`. It spans the screen's width;
 * set `isInset` inside content that already has the screen margin.
 */
const ChipBar = ({ options, value, onChange, isInset }) => {
  const { scrollViewRef, scrollToItem } = useScrollToItem();
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.bar, isInset && styles.inset]}
      contentContainerStyle={styles.content}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={event => option.value === value && scrollToItem(event)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  inset: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});

export default ChipBar;
