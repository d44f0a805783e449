import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text, Touchable } from '../../../components';
import { radius, sizes, spacing, useStyles } from '../../../theme';

const CELL_WIDTH = 50;
const LEADING_CELL_COUNT = 3;

/** A scrolling row of `cells: [{label, text, isFilled, onPress?}]`. */
const ScoreStrip = ({ cells, selectedIndex }) => {
  const styles = useStyles(createStyles);
  const scrollViewRef = useRef(null);

  useEffect(() => {
    const hiddenCellCount = Math.max(0, (selectedIndex ?? 0) - LEADING_CELL_COUNT);
    scrollViewRef.current?.scrollTo({ x: hiddenCellCount * (CELL_WIDTH + spacing.xs) });
  }, [selectedIndex]);

  const renderCell = ({ label, text, isFilled, onPress }, index) => {
    const isSelected = index === selectedIndex;
    const textColor = isFilled ? 'text' : 'textMuted';
    return (
      <Touchable
        key={label}
        aria-label={isFilled ? `${label}: ${text}` : label}
        aria-selected={isSelected}
        disabled={!onPress}
        onPress={onPress}
        style={[styles.cell, isFilled && styles.filledCell, isSelected && styles.selectedCell]}
      >
        <Text variant="bodySmall" weight="bold" color={isSelected ? 'onAccent' : textColor}>
          {text}
        </Text>
      </Touchable>
    );
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {cells.map(renderCell)}
    </ScrollView>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    content: { flexGrow: 1, gap: spacing.xs },
    cell: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: CELL_WIDTH,
      minHeight: sizes.touchTarget,
      borderWidth: 1,
      borderRadius: radius.tile,
      borderColor: colors.border,
      backgroundColor: colors.surfaceMuted,
    },
    filledCell: { backgroundColor: colors.surface },
    selectedCell: { borderColor: colors.accent, backgroundColor: colors.accent },
  });

export default ScoreStrip;
