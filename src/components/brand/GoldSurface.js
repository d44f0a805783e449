import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme';
import Rings from './Rings';

/** The gold gradient with rings. Its content uses the `onAccent` colour. */
const GoldSurface = ({ ringSize = 290, style, children }) => {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View style={[styles.surface, { backgroundColor: colors.accent }, style]}>
      <View style={[StyleSheet.absoluteFill, styles.background]}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.accentLight} />
              <Stop offset="1" stopColor={colors.accentDark} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
        <Rings
          size={ringSize}
          color="onAccent"
          opacity={0.18}
          style={{ right: -ringSize * 0.29 }}
        />
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  background: { justifyContent: 'center', pointerEvents: 'none' },
});

export default GoldSurface;
