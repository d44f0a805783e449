import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { radius, spacing, useStyles } from '../../theme';
import { formatDate } from '../../utils/dates';
import Text from '../Text';
import Touchable from './Touchable';

const DAY_WIDTH = 54;
const LEADING_DAY_COUNT = 2;

/** `dates` and `value` are `YYYY-MM-DD`. */
const DateStrip = ({ dates, value, onChange }) => {
  const styles = useStyles(createStyles);
  const scrollViewRef = useRef(null);
  const offset = Math.max(0, dates.indexOf(value) - LEADING_DAY_COUNT) * (DAY_WIDTH + spacing.sm);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: offset });
  }, [offset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {dates.map(date => {
        const isSelected = date === value;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={formatDate(date, 'weekdayDayMonth')}
            onPress={() => onChange(date)}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <Text variant="label" color={isSelected ? 'accentText' : 'textMuted'}>
              {formatDate(date, 'weekday')}
            </Text>
            <Text variant="heading" color={isSelected ? 'accentText' : 'text'}>
              {formatDate(date, 'day')}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    strip: { flexGrow: 0, flexShrink: 0 },
    content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    day: {
      alignItems: 'center',
      justifyContent: 'center',
      width: DAY_WIDTH,
      minHeight: 66,
      borderWidth: 1,
      borderRadius: radius.card,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selectedDay: { borderColor: colors.accent, backgroundColor: colors.accentBackground },
  });

export default DateStrip;
