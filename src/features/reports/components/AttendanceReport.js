import { useTranslation } from 'react-i18next';
import { useGetAttendanceReportQuery } from '../../../api';
import { SectionHeader } from '../../../components';
import { formatNumber } from '../../../utils/numbers';
import { getPersonName } from '../../../utils/people';
import { joinDetails } from '../../../utils/text';
import { formatRate } from '../figures';
import ChartCard from './ChartCard';
import RateChart from './RateChart';
import RateRow from './RateRow';
import ReportList from './ReportList';

const AttendanceReport = ({ params }) => {
  const { t } = useTranslation('reports');
  const reportQuery = useGetAttendanceReportQuery(params);

  const renderSummary = ({ rate, presentCount, absentCount, excusedCount, chart }) => (
    <>
      <ChartCard
        label={t('attendance.rate')}
        value={formatRate(rate)}
        caption={t('attendance.caption')}
        interval={chart.interval}
        stats={[
          { label: t('attendance.present'), value: formatNumber(presentCount) },
          { label: t('attendance.absent'), value: formatNumber(absentCount) },
          { label: t('attendance.excused'), value: formatNumber(excusedCount) },
        ]}
      >
        <RateChart label={t('attendance.rate')} chart={chart} />
      </ChartCard>
      <SectionHeader title={t('athletes')} />
    </>
  );

  const renderRow = row => (
    <RateRow
      title={getPersonName(row)}
      subtitle={joinDetails(
        t('share', { part: row.presentCount, total: row.presentCount + row.absentCount }),
        row.excusedCount > 0 && t('attendance.excusedCount', { count: row.excusedCount }),
      )}
      rate={row.rate}
    />
  );

  return (
    <ReportList
      name="attendance"
      query={reportQuery}
      renderSummary={renderSummary}
      renderRow={renderRow}
    />
  );
};

export default AttendanceReport;
