import { useTranslation } from 'react-i18next';
import { useGetLaneUseReportQuery } from '../../../api';
import { SectionHeader } from '../../../components';
import { formatNumber } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { formatRate } from '../figures';
import ChartCard from './ChartCard';
import RateChart from './RateChart';
import RateRow from './RateRow';
import ReportList from './ReportList';

const LaneUseReport = ({ params }) => {
  const { t } = useTranslation('reports');
  const reportQuery = useGetLaneUseReportQuery(params);

  const renderSummary = ({ total, chart }) => (
    <>
      <ChartCard
        label={t('lanes.rate')}
        value={formatRate(total.rate)}
        caption={t('lanes.caption')}
        interval={chart.interval}
        stats={[
          { label: t('lanes.hours'), value: formatNumber(Math.round(total.usedMinutes / 60)) },
          { label: t('lanes.bookings'), value: formatNumber(total.bookingCount) },
          { label: t('lanes.noShows'), value: formatNumber(total.noShowCount) },
        ]}
      >
        <RateChart label={t('lanes.rate')} chart={chart} />
      </ChartCard>
      <SectionHeader title={t('lanes.title')} />
    </>
  );

  const renderRow = ({ name, use }) => (
    <RateRow
      title={name}
      subtitle={joinDetails(
        t('lanes.bookingCount', { count: use.bookingCount }),
        use.noShowCount > 0 && t('lanes.noShowCount', { count: use.noShowCount }),
      )}
      rate={use.rate}
    />
  );

  return (
    <ReportList
      name="lanes"
      query={reportQuery}
      renderSummary={renderSummary}
      renderRow={renderRow}
    />
  );
};

export default LaneUseReport;
