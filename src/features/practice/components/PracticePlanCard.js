import { useTranslation } from 'react-i18next';
import { GoldCard } from '../../../components';
import { useCurrentUser } from '../../auth/hooks';
import { useDiscipline } from '../../disciplines/hooks';
import { formatScore } from '../../disciplines/scores';
import { SHOTS_PER_SERIES } from '../entries';
import { usePracticeTrend } from '../hooks';
import { filterByDiscipline, getBestAverage } from '../statistics';

/** The planned course, and the personal best over that many shots. */
const PracticePlanCard = ({ disciplineKey, seriesCount }) => {
  const { t } = useTranslation('practice');
  const discipline = useDiscipline(disciplineKey);
  const points = filterByDiscipline(usePracticeTrend(useCurrentUser().id).points, disciplineKey);
  const bestScore =
    discipline &&
    points.length > 0 &&
    formatScore(getBestAverage(points) * seriesCount, discipline);
  return (
    <GoldCard
      label={t(`disciplines.${disciplineKey}`)}
      title={t('shotCount', { count: seriesCount * SHOTS_PER_SERIES })}
      subtitle={bestScore ? t('start.scoreToBeat', { score: bestScore }) : t('start.worksOffline')}
    />
  );
};

export default PracticePlanCard;
