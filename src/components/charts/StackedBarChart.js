import { BarChart as LibraryBarChart } from 'react-native-chart-kit/v2';
import { useTheme } from '../../theme';
import { sumValues } from '../../utils/arrays';
import Icon from '../Icon';
import Column from '../layout/Column';
import Row from '../layout/Row';
import Text from '../Text';
import ChartFrame from './ChartFrame';
import useChartProps from './useChartProps';

/**
 * One bar per entry of `data: [{label, values}]`, with a segment per entry of
 * `series: [{label, color}]`. The legend gives each series' total.
 */
const StackedBarChart = ({ label, data, series, formatValue, height = 150 }) => {
  const { colors } = useTheme();
  const totals = data.map(bar => ({ label: bar.label, value: sumValues(bar.values) }));
  const chartProps = useChartProps(totals);

  const renderChart = size => (
    <LibraryBarChart
      {...chartProps}
      {...size}
      mode="stacked"
      data={chartProps.data.map((row, index) => ({ ...row, ...data[index].values }))}
      series={series.map(({ color }, index) => ({ yKey: String(index), color: colors[color] }))}
      legend={false}
      yTickCount={3}
      formatYLabel={value => formatValue(value)}
      barRadius={2}
      barWidthRatio={0.85}
    />
  );

  return (
    <Column gap="sm">
      <ChartFrame label={label} data={totals} formatValue={formatValue} height={height}>
        {renderChart}
      </ChartFrame>
      <Row align="flex-start">
        {series.map((entry, index) => (
          <Column key={entry.label} flex={1} accessible>
            <Row gap="xs">
              <Icon name="circle" size={10} color={entry.color} />
              <Text variant="subheading" isNumeric>
                {formatValue(sumValues(data.map(bar => bar.values[index])))}
              </Text>
            </Row>
            <Text variant="caption" color="textMuted">
              {entry.label}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
};

export default StackedBarChart;
