import { StyleSheet } from 'react-native';
import { radius, spacing, tones, useTheme } from '../../theme';
import Icon from '../Icon';
import Row from '../layout/Row';
import Text from '../Text';

const TONES = { ...tones, live: { foreground: 'onBadge', background: 'badge' } };

const Badge = ({ label, tone = 'neutral', icon, style }) => {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <Text variant="micro" weight="bold" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});

export default Badge;
