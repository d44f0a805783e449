import { StyleSheet, View } from 'react-native';
import Row from '../layout/Row';
import Text from '../Text';

/** Figures side by side, usually in a `Card`, from `stats: [{label, value, color?}]`. */
const StatStrip = ({ stats }) => (
  <Row align="flex-start" wrap>
    {stats.map(({ label, value, color }) => (
      <View key={label} accessible style={styles.stat}>
        <Text variant="label" color="textMuted">
          {label}
        </Text>
        <Text variant="figure" color={color} isNumeric>
          {value}
        </Text>
      </View>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  stat: { flexGrow: 1, minWidth: 64 },
});

export default StatStrip;
