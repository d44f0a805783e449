import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import { spacing } from '../../../theme';
import { CELL_HEIGHT } from './layout';

const getRowHeight = (row, nextRow) => (nextRow ? nextRow.top - row.top : CELL_HEIGHT);

/** The labels are not positioned absolutely, so that the longest one sets the width. */
const TimeAxis = ({ rows }) => (
  <View aria-hidden style={styles.axis}>
    {rows.map((row, index) => (
      <View key={row.startMs} style={{ height: getRowHeight(row, rows[index + 1]) }}>
        <Text variant="caption" color="textMuted" isNumeric>
          {row.label}
        </Text>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  axis: { minWidth: 46, paddingRight: spacing.sm },
});

export default memo(TimeAxis);
