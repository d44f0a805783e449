import { LineChart } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';
import { formatNumber } from '../../utils/numbers';
import ChartFrame from './ChartFrame';
import useChartProps from './useChartProps';

const AREA_FILL = { fromOpacity: 0.2, toOpacity: 0.12 };
// A smaller span gives fractional ticks, which repeat once they are rounded to whole numbers.
const MIN_VALUE_SPAN = 4;
const MIN_LABEL_GAP = 36;

const getDomain = (values, startsAtZero) => {
  const max = Math.max(...values, MIN_VALUE_SPAN);
  const min = Math.min(...values, max - MIN_VALUE_SPAN);
  return { min, max, includeZero: startsAtZero, nice: true };
};

/**
 * A line through `data: [{label, value}]`, with a dot at `highlightedIndex`. `label` names the
 * chart for screen readers. Pass a percentage as 0 to 100, not as a fraction.
 */
const TrendChart = ({
  label,
  data,
  formatValue = formatNumber,
  highlightedIndex = data.length - 1,
  startsAtZero = false,
  height = 130,
}) => {
  const chartProps = useChartProps(data);
  const values = data.map(({ value }) => value);

  const renderDot = ({ x, y, color, dataIndex }) => (
    <Circle cx={x} cy={y} r={dataIndex === highlightedIndex ? 4.5 : 0} fill={color} />
  );

  return (
    <ChartFrame label={label} data={data} formatValue={formatValue} height={height}>
      {size => (
        <LineChart
          {...chartProps}
          {...size}
          area
          areaFill={AREA_FILL}
          yDomain={getDomain(values, startsAtZero)}
          formatYLabel={value => formatValue(value)}
          labelStrategy="skip"
          labelMinGap={MIN_LABEL_GAP}
          showHorizontalGridLines
          renderDot={renderDot}
        />
      )}
    </ChartFrame>
  );
};

export default TrendChart;
