import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from './Row';

/** One or two buttons that share a line, or take a line each when their labels do not fit. */
const ButtonRow = ({ children }) => (
  <Row gap="sm" wrap>
    {Children.toArray(children).map(button => (
      <View key={button.key} style={styles.cell}>
        {button}
      </View>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '46%', maxWidth: '100%' },
});

export default ButtonRow;
