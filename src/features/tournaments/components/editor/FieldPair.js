import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../../components';

/** Two fields side by side, or stacked on a narrow phone. */
const FieldPair = ({ children }) => (
  <Row align="flex-start" wrap>
    {Children.map(children, field => (
      <View style={styles.field}>{field}</View>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 160 },
});

export default FieldPair;
