import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme';

const RING_FRACTIONS = [0.18, 0.385, 0.59, 0.795, 1];

/** The target motif. It is positioned absolutely; `style` gives the offsets. */
const Rings = ({ size, color = 'accent', opacity = 0.22, strokeWidth = 1.5, style }) => {
  const { colors } = useTheme();
  const center = size / 2;
  return (
    <View aria-hidden style={[styles.rings, style]}>
      <Svg width={size} height={size} opacity={opacity}>
        {RING_FRACTIONS.map(fraction => (
          <Circle
            key={fraction}
            cx={center}
            cy={center}
            r={(center - strokeWidth) * fraction}
            fill="none"
            stroke={colors[color]}
            strokeWidth={strokeWidth}
          />
        ))}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  rings: { position: 'absolute', pointerEvents: 'none' },
});

export default Rings;
