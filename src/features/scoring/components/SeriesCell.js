import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text, Touchable } from '../../../components';
import { sizes, useStyles } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import SyncStateIcon from './SyncStateIcon';

/** `score` is undefined for a series that has not been entered. */
const SeriesCell = ({ series, score, formatScore, isSelected, onPress }) => {
  const { t } = useTranslation('scoring');
  const styles = useStyles(createStyles);
  const syncState = score && (score.syncState ?? 'synced');
  const scoreText = score && formatScore(score.score);
  const selectedColor = isSelected ? 'onAccent' : undefined;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails(
        t('results:series', { number: series }),
        scoreText,
        syncState && t(`syncStates.${syncState}`),
      )}
      onPress={onPress}
      style={[styles.cell, score && styles.scoredCell, isSelected && styles.selectedCell]}
    >
      <Text
        variant="caption"
        weight={score || isSelected ? 'bold' : 'regular'}
        color={selectedColor ?? (score ? 'text' : 'textMuted')}
        numberOfLines={1}
        adjustsFontSizeToFit
        isNumeric
      >
        {scoreText ?? t('shortSeries', { number: series })}
      </Text>
      {score && <SyncStateIcon syncState={syncState} size={12} color={selectedColor} />}
    </Touchable>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    cell: {
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      borderWidth: 1,
      borderRadius: 10,
      borderColor: colors.surfaceMuted,
      backgroundColor: colors.surfaceMuted,
    },
    scoredCell: { borderColor: colors.border, backgroundColor: colors.surface },
    selectedCell: { borderColor: colors.accent, backgroundColor: colors.accent },
  });

export default SeriesCell;
