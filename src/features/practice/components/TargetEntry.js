import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomBar, Text } from '../../../components';
import { radius, spacing, useStyles } from '../../../theme';
import { findShot, setShot } from '../entries';
import { formatShot } from '../labels';
import { buildPlacedShot, hasPosition } from '../shotScoring';
import EntryActions from './EntryActions';
import TargetPad from './TargetPad';

/** Enters the shot of `editor.slot` by its position. The other props are those of `TargetPad`. */
const TargetEntry = ({ editor, discipline, ...padProps }) => {
  const { t } = useTranslation('practice');
  const styles = useStyles(createStyles);
  const { session, slot } = editor;
  const savedShot = findShot(session, slot);
  const [position, setPosition] = useState(savedShot);
  // An imported shot keeps its recorded score until it is moved.
  const isMoved = position?.x !== savedShot?.x || position?.y !== savedShot?.y;
  const shot = isMoved ? buildPlacedShot(discipline, position) : savedShot;
  const seriesShots = session.series[slot.seriesIndex]?.shots ?? [];

  return (
    <>
      <TargetPad
        face={discipline.targetFace}
        shots={seriesShots.filter(other => other !== savedShot && hasPosition(other))}
        position={position}
        setPosition={setPosition}
        {...padProps}
      >
        <View style={styles.readout}>
          <Text variant="label" color="textMuted">
            {t('entry.shotOfSeries', { series: slot.seriesIndex + 1, shot: slot.shotIndex + 1 })}
          </Text>
          <Text variant={shot ? 'title' : 'caption'} isNumeric aria-live="polite">
            {shot ? formatShot(shot, discipline) : t('target.hint')}
          </Text>
        </View>
      </TargetPad>
      <BottomBar>
        <EntryActions
          editor={editor}
          label={t('entry.saveShot')}
          disabled={!shot}
          onPress={() => editor.applyChange(setShot(session, slot, shot))}
        />
      </BottomBar>
    </>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    readout: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radius.tile,
      backgroundColor: colors.surfaceMuted,
    },
  });

export default TargetEntry;
