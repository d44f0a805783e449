import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

// The chart library pads its plot. The frame takes that back, so a chart lines up with its card.
const BLEED = { left: 10, right: 12, bottom: 10 };

const describeData = (data, formatValue) =>
  data.map(({ label, value }) => [label, formatValue(value)].filter(Boolean).join(' ')).join(', ');

/** Measures the width for `children({width, height})` and reads `data` to screen readers. */
const ChartFrame = ({ label, data, formatValue, height, children }) => {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${describeData(data, formatValue)}`}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && data.length > 0 && (
        <View aria-hidden style={styles.chart}>
          {children({ width: width + BLEED.left + BLEED.right, height: height + BLEED.bottom })}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { position: 'absolute', left: -BLEED.left },
});

export default ChartFrame;
