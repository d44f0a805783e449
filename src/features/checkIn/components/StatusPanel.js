import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '../../../components';
import { spacing, tones, useTheme } from '../../../theme';
import { useCurrentClub } from '../../clubs/hooks';
import { describeStatus } from '../clearance';

/** The status across the foot of a flush card, large enough to read across the desk. */
const StatusPanel = ({ clearance }) => {
  const { colors } = useTheme();
  const { label, tone, icon } = describeStatus(clearance, useCurrentClub().timezone);
  const { foreground, background } = tones[tone];
  return (
    <Row gap="sm" justify="center" style={[styles.panel, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <Text variant="heading" color={foreground} aria-live="polite" style={styles.label}>
        {label}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  panel: { padding: spacing.lg },
  label: { flexShrink: 1 },
});

export default StatusPanel;
