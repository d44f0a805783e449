import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { fonts, radius, sizes, spacing, useStyles, useTheme } from '../../theme';
import Icon from '../Icon';
import { MAX_FONT_SCALE } from '../Text';

/** A styled `TextInput`. Forms use `TextField`, which adds the label and the error. */
const Input = ({ icon, trailing, hasError, onBlur, style, ...props }) => {
  const styles = useStyles(createStyles);
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {icon && <Icon name={icon} size={20} color="textMuted" />}
      <TextInput
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accentText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.input, props.multiline && styles.multiline]}
        {...props}
      />
      {trailing}
    </View>
  );
};

export const createInputBoxStyles = ({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  invalid: { borderColor: colors.danger },
});

const createStyles = ({ colors }) =>
  StyleSheet.create({
    ...createInputBoxStyles({ colors }),
    focused: { borderColor: colors.accentText },
    input: {
      flex: 1,
      minWidth: 0,
      paddingHorizontal: 0,
      paddingVertical: 14,
      fontFamily: fonts.regular,
      fontSize: 16,
      color: colors.text,
    },
    multiline: { minHeight: 104, textAlignVertical: 'top' },
  });

export default Input;
