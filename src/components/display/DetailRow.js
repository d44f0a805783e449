import { isValidElement } from 'react';
import { StyleSheet } from 'react-native';
import Row from '../layout/Row';
import Text from '../Text';
import { CARD_PADDING } from './Card';

/** A label and its value, as a row of a `ListGroup`. `value` is text or an element. */
const DetailRow = ({ label, value }) => (
  <Row justify="space-between" style={styles.row}>
    <Text variant="bodySmall" color="textMuted" style={styles.label}>
      {label}
    </Text>
    {isValidElement(value) ? (
      value
    ) : (
      <Text variant="bodySmall" weight="semibold" align="right" selectable style={styles.value}>
        {value}
      </Text>
    )}
  </Row>
);

const styles = StyleSheet.create({
  row: { padding: CARD_PADDING },
  label: { maxWidth: '55%' },
  value: { flex: 1 },
});

export default DetailRow;
