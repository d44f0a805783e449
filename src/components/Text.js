import { StyleSheet, Text as NativeText } from 'react-native';
import { fonts, typography, useTheme } from '../theme';

export const MAX_FONT_SCALE = 1.5;

/** `variant`, `color` and `weight` name theme tokens. Set `isNumeric` on scores, prices and times. */
const Text = ({ variant = 'body', color = 'text', weight, align, isNumeric, style, ...props }) => {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        isNumeric && styles.numeric,
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
});

export default Text;
