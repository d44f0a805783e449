import { formatDate } from '../../utils/dates';
import { formatDecimal, formatPercent } from '../../utils/numbers';

const NO_VALUE = '–';

export const formatRate = rate => (rate === null ? NO_VALUE : formatPercent(rate));

export const formatAverage = average => (average === null ? NO_VALUE : formatDecimal(average, 1));

/** Returns the text, icon and colour of a change in points. */
export const describeTrend = trend => {
  const roundedTrend = Math.round(trend * 10) / 10;
  const text = formatDecimal(Math.abs(roundedTrend), 1);
  if (roundedTrend === 0) {
    return { text, icon: 'trending-neutral', color: 'textMuted' };
  }
  return roundedTrend > 0
    ? { text: `+${text}`, icon: 'trending-up', color: 'success' }
    : { text: `−${text}`, icon: 'trending-down', color: 'danger' };
};

/** @param {import('../../api/generated/types').ReportChart} chart */
export const toChartData = ({ interval, points }, factor = 1) =>
  points.map(({ date, value }) => ({
    label: formatDate(date, interval === 'month' ? 'monthShort' : 'dayMonth'),
    value: value * factor,
  }));
