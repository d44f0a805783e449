import { useTranslation } from 'react-i18next';
import { BarChart, Card, Column, StatStrip, Text } from '../../../components';
import { formatDecimal } from '../../../utils/numbers';
import { formatScore } from '../../disciplines/scores';
import { formatMillimeters } from '../labels';
import { getSeriesAverage, listPlacedShots, measureGroup, sumSession } from '../statistics';

/** Series differ by a few points, so the bars start just below the lowest one. */
const getBarBaseline = scores => {
  const lowestScore = Math.min(...scores);
  return Math.max(0, Math.floor(lowestScore - (Math.max(...scores) - lowestScore) - 1));
};

/** The key figures of a session and its series bars. */
const SessionFigures = ({ session, discipline }) => {
  const { t } = useTranslation('practice');
  const totals = sumSession(session);
  const group = measureGroup(listPlacedShots(session.series));
  const scores = session.series.map(series => series.score);
  const stats = [
    { label: t('stats.perSeries'), value: formatDecimal(getSeriesAverage(totals), 1) },
    { label: t('stats.innerTens'), value: totals.innerTens },
    group
      ? { label: t('stats.meanRadius'), value: formatMillimeters(group.meanRadiusMm) }
      : { label: t('stats.bestSeries'), value: formatScore(Math.max(...scores), discipline) },
  ];

  return (
    <>
      <Card>
        <StatStrip stats={stats} />
      </Card>
      <Card>
        <Column gap="xs">
          <Text role="heading" variant="subheading">
            {t('summary.series')}
          </Text>
          <BarChart
            label={t('summary.series')}
            data={scores.map(value => ({ value }))}
            formatValue={value => formatScore(value, discipline)}
            minValue={getBarBaseline(scores)}
            height={74}
          />
        </Column>
      </Card>
    </>
  );
};

export default SessionFigures;
