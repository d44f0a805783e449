import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../../theme';
import { getRadius, getRingRadius } from '../shotScoring';
import TargetFace from './TargetFace';

// The plot zooms to the group. The rest of its radius always shows the colour of the target card.
const BLACK_FRACTION = 0.72;
const GROUP_MARGIN = 1.15;
const SMALLEST_SHOWN_RING = 8;
const HOLE_RADIUS = 4.5;

/** A round plot of where `shots` hit. */
const ShotPlot = ({ face, shots, size, hasRingNumbers }) => {
  const { t } = useTranslation('practice');
  const blackRadius = (size / 2) * BLACK_FRACTION;
  const shownRadiusMm = Math.max(
    getRingRadius(face, SMALLEST_SHOWN_RING),
    ...shots.map(shot => getRadius(shot) * GROUP_MARGIN),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('plot.label', { count: shots.length })}
      style={[styles.plot, { width: size, height: size }]}
    >
      <TargetFace
        face={face}
        width={size}
        height={size}
        scale={blackRadius / Math.min(shownRadiusMm, getRingRadius(face, 1))}
        shots={shots}
        holeRadius={HOLE_RADIUS}
        maxBlackRadius={blackRadius}
        hasRingNumbers={hasRingNumbers}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  plot: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius.pill },
});

export default ShotPlot;
