import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import TextButton from '../controls/TextButton';
import Row from '../layout/Row';
import Text from '../Text';

/** A label in capitals, or a heading with `isLarge`. */
const SectionHeader = ({ title, isLarge, actionLabel, onAction }) => (
  <Row style={styles.header}>
    <Text
      role="heading"
      variant={isLarge ? 'heading' : 'label'}
      color={isLarge ? 'text' : 'textMuted'}
      style={styles.title}
    >
      {title}
    </Text>
    {onAction && <TextButton label={actionLabel} onPress={onAction} style={styles.action} />}
  </Row>
);

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
  title: { flex: 1 },
  action: { marginVertical: -spacing.md },
});

export default SectionHeader;
