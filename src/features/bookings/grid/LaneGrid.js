import { useEffect, useMemo, useRef, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import LaneHeader, { LANE_HEADER_HEIGHT } from './LaneHeader';
import { CELL_GAP, getFrame, MIN_COLUMN_WIDTH } from './layout';
import TimeAxis from './TimeAxis';
import ViewportContext from './ViewportContext';

const LANE_HEADER_INDICES = [1];
const END_PADDING = spacing.lg - CELL_GAP;

/** The offset is driven natively, so the pinned parts follow a scroll without a render. */
const createScrollTracker = axis => {
  const offset = new Animated.Value(0);
  const onScroll = Animated.event([{ nativeEvent: { contentOffset: { [axis]: offset } } }], {
    useNativeDriver: true,
  });
  return { offset, onScroll };
};

/**
 * Lanes side by side under pinned names, beside a pinned time axis. Only the lanes near the screen
 * are mounted. `renderLane(lane)` returns `GridCell`s, and `header` scrolls away above the names.
 */
const LaneGrid = ({ lanes, rows, renderLane, header, initialLaneIndex = 0, initialRowTop = 0 }) => {
  const scrollViewRef = useRef(null);
  const listRef = useRef(null);
  const [horizontalScroll] = useState(() => createScrollTracker('x'));
  const [verticalScroll] = useState(() => createScrollTracker('y'));
  const [gridHeight, setGridHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [lanesWidth, setLanesWidth] = useState(0);
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, (lanesWidth - END_PADDING) / lanes.length);
  const columnSize = { width: columnWidth, height: getFrame(rows).height };
  const viewport = useMemo(
    () => ({
      scrollY: verticalScroll.offset,
      rowsOffset: headerHeight,
      height: gridHeight - headerHeight - LANE_HEADER_HEIGHT,
    }),
    [verticalScroll, headerHeight, gridHeight],
  );

  // `initialScrollIndex` would leave the earlier lanes blank in a list too short to scroll.
  useEffect(() => {
    if (lanesWidth > 0 && initialLaneIndex > 0) {
      listRef.current.scrollToIndex({ index: initialLaneIndex, animated: false });
    }
  }, [lanesWidth, initialLaneIndex]);

  useEffect(() => {
    if (lanesWidth > 0 && initialRowTop > 0) {
      scrollViewRef.current.scrollTo({ y: headerHeight + initialRowTop, animated: false });
    }
  }, [lanesWidth, headerHeight, initialRowTop]);

  return (
    <ViewportContext value={viewport}>
      <Animated.ScrollView
        ref={scrollViewRef}
        stickyHeaderIndices={LANE_HEADER_INDICES}
        scrollEventThrottle={16}
        onScroll={verticalScroll.onScroll}
        onLayout={event => setGridHeight(event.nativeEvent.layout.height)}
      >
        <View onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}>{header}</View>
        <LaneHeader
          lanes={lanes}
          width={lanesWidth}
          columnWidth={columnWidth}
          scrollX={horizontalScroll.offset}
        />
        <View style={styles.body}>
          <TimeAxis rows={rows} />
          <Animated.FlatList
            ref={listRef}
            horizontal
            data={lanes}
            renderItem={({ item }) => <View style={columnSize}>{renderLane(item)}</View>}
            getItemLayout={(_, index) => ({
              index,
              length: columnWidth,
              offset: columnWidth * index,
            })}
            initialNumToRender={5}
            maxToRenderPerBatch={3}
            windowSize={5}
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={16}
            onScroll={horizontalScroll.onScroll}
            onLayout={event => setLanesWidth(event.nativeEvent.layout.width)}
            contentContainerStyle={styles.lanes}
          />
        </View>
      </Animated.ScrollView>
    </ViewportContext>
  );
};

const styles = StyleSheet.create({
  body: { flexDirection: 'row', paddingLeft: spacing.lg, paddingBottom: spacing.lg },
  lanes: { paddingRight: END_PADDING },
});

export default LaneGrid;
