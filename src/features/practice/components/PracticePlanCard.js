import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GoldSurface, Text } from '../../../components';
import { radius, spacing } from '../../../theme';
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
  return (
    <GoldSurface ringSize={200} style={styles.card}>
      <Text variant="label" color="onAccent">
        {t(`disciplines.${disciplineKey}`)}
      </Text>
      <Text variant="display" color="onAccent">
        {t('shotCount', { count: seriesCount * SHOTS_PER_SERIES })}
      </Text>
      <Text variant="bodySmall" weight="medium" color="onAccent">
        {discipline && points.length > 0
          ? t('start.scoreToBeat', {
              score: formatScore(getBestAverage(points) * seriesCount, discipline),
            })
          : t('start.worksOffline')}
      </Text>
    </GoldSurface>
  );
};

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.card },
});

export default PracticePlanCard;
