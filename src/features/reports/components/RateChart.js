import { BarChart, TrendChart } from '../../../components';
import { formatPercent } from '../../../utils/numbers';
import { toChartData } from '../figures';

const MAX_BAR_COUNT = 6;

const formatValue = percent => formatPercent(percent / 100);

/** @param {{chart: import('../../../api/generated/types').ReportChart}} props */
const RateChart = ({ label, chart }) => {
  const props = { label, formatValue, data: toChartData(chart, 100) };
  return chart.points.length > MAX_BAR_COUNT ? (
    <TrendChart startsAtZero {...props} />
  ) : (
    <BarChart {...props} />
  );
};

export default RateChart;
