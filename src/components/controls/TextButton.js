import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from './Touchable';

const TextButton = ({ label, icon, color = 'accentText', style, ...props }) => (
  <Touchable style={[styles.button, style]} {...props}>
    {icon && <Icon name={icon} size={18} color={color} />}
    <Text variant="bodySmall" weight="semibold" color={color} style={styles.label}>
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
});

export default TextButton;
