import { BarChart as LibraryBarChart } from 'react-native-chart-kit/v2';
import { G, Rect, Text as SvgText } from 'react-native-svg';
import { fonts, radius, useTheme } from '../../theme';
import { formatNumber } from '../../utils/numbers';
import ChartFrame from './ChartFrame';
import useChartProps from './useChartProps';

const VALUE_FONT_SIZE = 13;
const VALUE_CHARACTER_WIDTH = 7.5;
// The library reserves this height for the x labels even when there are none.
const X_LABELS_HEIGHT = 22;
// A smaller maximum gives fractional ticks on the axis of a count.
const MIN_AXIS_MAXIMUM = 3;

/**
 * One bar per entry of `data: [{label?, value}]`; the bar at `highlightedIndex`, by default the
 * highest, is gold. Values are written above the bars, or on an axis when they do not fit there.
 * Bars start at `minValue`. `label` names the chart for screen readers.
 */
const BarChart = ({
  label,
  data,
  formatValue = formatNumber,
  highlightedIndex,
  minValue = 0,
  height = 140,
}) => {
  const { colors } = useTheme();
  const chartProps = useChartProps(data.map(bar => ({ ...bar, value: bar.value - minValue })));
  const values = data.map(({ value }) => value);
  const maxValue = Math.max(...values);
  const accentIndex = highlightedIndex ?? values.indexOf(maxValue);
  const valueTexts = values.map(value => formatValue(value));
  const valueWidth = Math.max(...valueTexts.map(text => text.length)) * VALUE_CHARACTER_WIDTH;
  const hasXLabels = data.some(bar => bar.label);

  const renderBar = ({ x, y, width, height: barHeight, dataIndex }, hasAxis) => (
    <G>
      <Rect
        x={x}
        y={y}
        width={width}
        height={Math.max(barHeight, 1)}
        rx={Math.min(radius.badge, width / 3)}
        fill={dataIndex === accentIndex ? colors.accent : colors.track}
      />
      {!hasAxis && (
        <SvgText
          x={x + width / 2}
          y={y - 6}
          textAnchor="middle"
          fontFamily={fonts.bold}
          fontSize={VALUE_FONT_SIZE}
          fill={colors.text}
        >
          {valueTexts[dataIndex]}
        </SvgText>
      )}
    </G>
  );

  const renderChart = size => {
    const hasAxis = valueWidth * data.length > size.width;
    return (
      <LibraryBarChart
        {...chartProps}
        width={size.width}
        height={hasXLabels ? size.height : size.height + X_LABELS_HEIGHT}
        yDomain={{
          max: Math.max(maxValue - minValue, hasAxis ? MIN_AXIS_MAXIMUM : 1),
          includeZero: true,
          nice: hasAxis,
        }}
        yTickCount={MIN_AXIS_MAXIMUM}
        barWidthRatio={0.94}
        showHorizontalGridLines={hasAxis}
        formatYLabel={value => (hasAxis ? formatValue(value + minValue) : '')}
        renderBar={({ bar }) => renderBar(bar, hasAxis)}
      />
    );
  };

  return (
    <ChartFrame label={label} data={data} formatValue={formatValue} height={height}>
      {renderChart}
    </ChartFrame>
  );
};

export default BarChart;
