import { useTranslation } from 'react-i18next';
import { Card, Column, Row, Text, TrendChart } from '../../../components';
import { formatDate, getToday } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';
import { SHOTS_PER_SERIES } from '../entries';
import { getSeriesAverage, getTrendWindow } from '../statistics';

const formatPoints = value => formatNumber(value, { maximumFractionDigits: 1 });

/** The trend of `points` of one discipline, scaled to its full course. `sessionId` gets the dot. */
const TrendCard = ({ points, discipline, sessionId, children }) => {
  const { t } = useTranslation('practice');
  const shownPoints = getTrendWindow(points, sessionId);
  const data = shownPoints.map(point => ({
    label: point.date === getToday() ? t('days.today') : formatDate(point.date, 'dayMonth'),
    value: getSeriesAverage(point) * discipline.defaultSeriesCount,
  }));
  const hasTrend = data.length > 1;
  const shots = discipline.defaultSeriesCount * SHOTS_PER_SERIES;
  const captionKey = shownPoints.at(-1) === points.at(-1) ? 'trend.latest' : 'trend.earlier';

  return (
    <Card>
      {children}
      <Column>
        <Row>
          <Text role="heading" variant="subheading">
            {t('trend.title')}
          </Text>
          <Column flex={1}>
            <Text variant="caption" color="textMuted" align="right">
              {hasTrend ? t(captionKey, { sessions: data.length, shots }) : t('trend.empty')}
            </Text>
          </Column>
        </Row>
        {hasTrend && (
          <TrendChart
            label={t('trend.title')}
            data={data}
            formatValue={formatPoints}
            highlightedIndex={sessionId && shownPoints.findIndex(({ id }) => id === sessionId)}
          />
        )}
      </Column>
    </Card>
  );
};

export default TrendCard;
