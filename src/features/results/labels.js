import i18n from '../../i18n';
import { formatNumber } from '../../utils/numbers';
import { formatScore } from '../disciplines/scores';
import { countSeries, getAverage } from './standings';

/** "4th", or a dash without a rank. */
export const formatRank = rank =>
  rank === null ? '–' : i18n.t('results:rankNumber', { count: rank, ordinal: true });

export const formatAverage = row => formatScore(getAverage(row), { isDecimal: true });

export const formatTieDecision = ({ tieDecision, shootOffScore }) =>
  i18n.t(`results:tie.${tieDecision.criterion}`, {
    number: tieDecision.series,
    score: formatNumber(shootOffScore ?? 0),
  });

/** What qualifies a row's total: missing series, penalties and shooting out of competition. */
export const listResultNotes = row => {
  const counts = { completedCount: countSeries(row), seriesCount: row.seriesScores.length };
  const isPartial = counts.completedCount > 0 && counts.completedCount < counts.seriesCount;
  return [
    isPartial && i18n.t('results:progress', counts),
    isPartial && i18n.t('results:average', { average: formatAverage(row) }),
    row.penaltyPoints && i18n.t('results:penalty', { points: formatNumber(row.penaltyPoints) }),
    row.isOutOfCompetition && i18n.t('results:outOfCompetition'),
  ].filter(Boolean);
};
