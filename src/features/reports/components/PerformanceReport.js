import { useTranslation } from 'react-i18next';
import { useGetPerformanceReportQuery } from '../../../api';
import { SectionHeader, TrendChart } from '../../../components';
import { formatNumber } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { formatAverage, toChartData } from '../figures';
import ChartCard from './ChartCard';
import PerformanceRow from './PerformanceRow';
import ReportList from './ReportList';

const PerformanceReport = ({ params }) => {
  const { t } = useTranslation('reports');
  const reportQuery = useGetPerformanceReportQuery(params);

  const renderSummary = ({ discipline, average, best, resultCount, chart, rows }) => (
    <>
      <ChartCard
        label={t('performance.average')}
        value={formatAverage(average)}
        caption={joinDetails(t(`disciplines.${discipline}`), t(`sources.${params.source}`))}
        interval={chart.interval}
        stats={[
          { label: t('performance.best'), value: formatAverage(best), color: 'accentText' },
          { label: t('performance.results'), value: formatNumber(resultCount) },
          { label: t('athletes'), value: formatNumber(rows.length) },
        ]}
      >
        {chart.points.length > 1 && (
          <TrendChart
            label={t('performance.average')}
            data={toChartData(chart)}
            formatValue={formatAverage}
          />
        )}
      </ChartCard>
      <SectionHeader title={t('performance.table')} />
    </>
  );

  return (
    <ReportList
      name="performance"
      query={reportQuery}
      renderSummary={renderSummary}
      renderRow={row => <PerformanceRow row={row} />}
    />
  );
};

export default PerformanceReport;
