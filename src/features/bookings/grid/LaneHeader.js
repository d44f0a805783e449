import { memo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import { useStyles } from '../../../theme';
import { CELL_GAP } from './layout';

export const LANE_HEADER_HEIGHT = 32;

/** Hidden from screen readers, since every cell names its lane. */
const LaneHeader = ({ lanes, width, columnWidth, scrollX }) => {
  const styles = useStyles(createStyles);
  const transform = [{ translateX: Animated.multiply(scrollX, -1) }];
  return (
    <View aria-hidden style={styles.header}>
      <View style={[styles.viewport, { width }]}>
        <Animated.View style={[styles.names, { width: columnWidth * lanes.length, transform }]}>
          {lanes.map(lane => (
            <Text
              key={lane.id}
              variant="bodySmall"
              weight="bold"
              align="center"
              numberOfLines={1}
              style={[styles.name, { width: columnWidth }]}
            >
              {lane.name}
            </Text>
          ))}
        </Animated.View>
      </View>
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    header: { alignItems: 'flex-end', backgroundColor: colors.background },
    viewport: { overflow: 'hidden' },
    names: { flexDirection: 'row', alignItems: 'center', height: LANE_HEADER_HEIGHT },
    name: { paddingRight: CELL_GAP },
  });

export default memo(LaneHeader);
