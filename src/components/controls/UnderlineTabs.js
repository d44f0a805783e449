import { ScrollView, StyleSheet } from 'react-native';
import { sizes, spacing, useStyles } from '../../theme';
import Text from '../Text';
import Touchable from './Touchable';
import useScrollToItem from './useScrollToItem';

/** `options` is `[{value, label}]`. The bar scrolls when the labels do not fit. */
const UnderlineTabs = ({ options, value, onChange }) => {
  const styles = useStyles(createStyles);
  const { scrollViewRef, scrollToItem } = useScrollToItem();

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={event => isSelected && scrollToItem(event)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text
              variant="bodySmall"
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'text' : 'textMuted'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    bar: {
      flexGrow: 0,
      flexShrink: 0,
      marginBottom: spacing.sm,
      borderBottomWidth: 1,
      borderColor: colors.border,
    },
    content: { flexGrow: 1, paddingHorizontal: spacing.sm },
    tab: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      paddingHorizontal: 10,
      borderBottomWidth: 3,
      borderColor: colors.transparent,
    },
    selectedTab: { borderColor: colors.accent },
  });

export default UnderlineTabs;
