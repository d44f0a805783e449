import { useTranslation } from 'react-i18next';
import { useGetParticipationReportQuery } from '../../../api';
import { BarChart, SectionHeader } from '../../../components';
import { formatNumber } from '../../../utils/numbers';
import { toChartData } from '../figures';
import ChartCard from './ChartCard';
import RateRow from './RateRow';
import ReportList from './ReportList';
import TournamentStarts from './TournamentStarts';

// Most weeks have no tournament, and a row of zeros would hide those that do.
const formatStartCount = count => (count > 0 ? formatNumber(count) : '');

const ParticipationReport = ({ params }) => {
  const { t } = useTranslation('reports');
  const reportQuery = useGetParticipationReportQuery(params);

  const renderSummary = ({ startCount, tournaments, chart, rows }) => (
    <>
      <ChartCard
        label={t('participation.starts')}
        value={formatNumber(startCount)}
        caption={t('participation.caption')}
        interval={chart.interval}
        stats={[
          { label: t('sources.tournaments'), value: formatNumber(tournaments.length) },
          { label: t('participation.members'), value: formatNumber(rows.length) },
        ]}
      >
        <BarChart
          label={t('participation.starts')}
          data={toChartData(chart)}
          formatValue={formatStartCount}
        />
      </ChartCard>
      <TournamentStarts tournaments={tournaments} />
      {rows.length > 0 && <SectionHeader title={t('athletes')} />}
    </>
  );

  const renderRow = (row, { tournaments }) => (
    <RateRow
      title={row.name}
      subtitle={t('share', { part: row.startCount, total: tournaments.length })}
      rate={row.rate}
    />
  );

  return (
    <ReportList
      name="participation"
      query={reportQuery}
      hasData={report => report.tournaments.length > 0}
      renderSummary={renderSummary}
      renderRow={renderRow}
    />
  );
};

export default ParticipationReport;
