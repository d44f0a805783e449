import { StyleSheet, View } from 'react-native';
import { ListRow, ProgressBar, Text } from '../../../components';
import { formatRate } from '../figures';

/** A table row with a bar for `rate`, and the rate or another `value` at its end. */
const RateRow = ({ rate, value = formatRate(rate), valueWidth = 54, ...props }) => (
  <ListRow
    trailing={
      <Text variant="heading" align="right" isNumeric style={{ minWidth: valueWidth }}>
        {value}
      </Text>
    }
    {...props}
  >
    <View style={styles.bar}>
      <ProgressBar fraction={rate ?? 0} label={props.title} />
    </View>
  </ListRow>
);

const styles = StyleSheet.create({
  bar: { marginTop: 6 },
});

export default RateRow;
