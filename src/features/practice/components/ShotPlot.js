import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../../theme';
import { getRadius, getRingRadius } from '../shotScoring';
import TargetFace from './TargetFace';

// The plot zooms to the group. The rest of its radius always shows the colour of the target card.
const BLACK_FRACTION = 0.72;
const EDGE_RINGS = [8, 7, 6, 5, 4, 3, 2, 1];
const HOLE_RADIUS = 4.5;

/** A round plot of where `shots` hit. */
const ShotPlot = ({ face, shots, size, hasRingNumbers }) => {
  const { t } = useTranslation('practice');
  const blackRadius = (size / 2) * BLACK_FRACTION;
  const groupRadiusMm = Math.max(...shots.map(getRadius));
  const edgeRing = EDGE_RINGS.find(ring => getRingRadius(face, ring) >= groupRadiusMm) ?? 1;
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
        scale={blackRadius / getRingRadius(face, edgeRing)}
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
