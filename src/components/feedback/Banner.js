import { StyleSheet } from 'react-native';
import { radius, spacing, tones, useTheme } from '../../theme';
import TextButton from '../controls/TextButton';
import Icon from '../Icon';
import Row from '../layout/Row';
import Text from '../Text';

const DEFAULT_ICONS = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

const Banner = ({ message, tone = 'info', icon, actionLabel, onAction }) => {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <Row gap="sm" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon
        name={icon ?? DEFAULT_ICONS[tone] ?? 'information-outline'}
        size={16}
        color={foreground}
      />
      <Text
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        variant="bodySmall"
        weight="medium"
        color={foreground}
        style={styles.message}
      >
        {message}
      </Text>
      {onAction && <TextButton label={actionLabel} color="text" onPress={onAction} />}
    </Row>
  );
};

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radius.tile },
  message: { flex: 1, paddingVertical: spacing.sm },
});

export default Banner;
