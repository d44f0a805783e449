import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, sizes, spacing, useTheme } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  danger: { background: 'dangerBackground', foreground: 'danger' },
};

const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact,
  isBusy,
  disabled,
  style,
  ...props
}) => {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[disabled ? 'secondary' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={foreground} />}
      <Text
        variant={isCompact ? 'bodySmall' : 'body'}
        weight="bold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={foreground} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 20,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});

export default Button;
