import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { Column, IconButton } from '../../../components';
import { radius, spacing, useStyles } from '../../../theme';
import {
  clampPosition,
  getDraggedPosition,
  getTouchPosition,
  getViewport,
  zoomViewRadius,
} from '../targetViewport';
import TargetFace from './TargetFace';

const ZOOM_STEP = 1.6;
const MIN_DRAG_DISTANCE = 6;
const PREVIOUS_HOLE_OPACITY = 0.07;

/** A to-scale target. A tap places the shot, a drag anywhere adjusts it, and a pinch zooms. */
const TargetPad = ({
  face,
  shots,
  position,
  setPosition,
  viewRadiusMm,
  setViewRadiusMm,
  children,
}) => {
  const { t } = useTranslation('practice');
  const styles = useStyles(createStyles);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const viewport = getViewport(size, viewRadiusMm, position);

  const zoomView = factor => setViewRadiusMm(current => zoomViewRadius(face, current, factor));

  const gesture = useCompetingGestures(
    usePinchGesture({ runOnJS: true, onUpdate: event => zoomView(event.scaleChange) }),
    usePanGesture({
      runOnJS: true,
      maxPointers: 1,
      minDistance: MIN_DRAG_DISTANCE,
      onUpdate: event =>
        setPosition(current =>
          clampPosition(
            face,
            current
              ? getDraggedPosition(viewport, current, event)
              : getTouchPosition(viewport, event),
          ),
        ),
    }),
    useTapGesture({
      runOnJS: true,
      onActivate: event => setPosition(clampPosition(face, getTouchPosition(viewport, event))),
    }),
  );

  const measurePad = ({ nativeEvent: { layout } }) =>
    setSize({ width: layout.width, height: layout.height });

  return (
    <View style={styles.pad}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('target.label')}
          onLayout={measurePad}
          style={StyleSheet.absoluteFill}
        >
          <TargetFace
            face={face}
            {...viewport}
            shots={shots}
            activeShot={position}
            holeOpacity={PREVIOUS_HOLE_OPACITY}
            hasRingNumbers
          />
        </View>
      </GestureDetector>
      <View style={styles.overlay}>{children}</View>
      <Column gap="sm" style={styles.zoomButtons}>
        <IconButton icon="plus" label={t('target.zoomIn')} onPress={() => zoomView(ZOOM_STEP)} />
        <IconButton
          icon="minus"
          label={t('target.zoomOut')}
          onPress={() => zoomView(1 / ZOOM_STEP)}
        />
      </Column>
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    pad: {
      flexGrow: 1,
      minHeight: 220,
      overflow: 'hidden',
      marginHorizontal: spacing.lg,
      marginBottom: spacing.md,
      borderWidth: 1,
      borderRadius: radius.card,
      borderColor: colors.border,
    },
    overlay: {
      position: 'absolute',
      top: spacing.sm,
      left: spacing.sm,
      right: spacing.sm,
      alignItems: 'flex-start',
      pointerEvents: 'none',
    },
    zoomButtons: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  });

export default TargetPad;
