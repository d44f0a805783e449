import { StyleSheet } from 'react-native';
import { radius, sizes, useTheme } from '../../theme';
import CountBadge from '../display/CountBadge';
import Icon from '../Icon';
import Touchable from './Touchable';

const VARIANTS = {
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  primary: { background: 'accent', foreground: 'onAccent' },
  onAccent: { background: 'onAccentSurface', foreground: 'onAccent' },
  plain: { background: 'transparent', foreground: 'textMuted' },
};

/** `label` is read by screen readers. */
const IconButton = ({ icon, label, variant = 'secondary', count = 0, style, ...props }) => {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={count > 0 ? `${label} (${count})` : label}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      <Icon name={icon} color={foreground} />
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
  },
  count: { position: 'absolute', top: -3, right: -3 },
});

export default IconButton;
