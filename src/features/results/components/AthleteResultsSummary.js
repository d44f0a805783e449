import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChipBar, StatStrip, Text, TrendChart } from '../../../components';
import { sumValues } from '../../../utils/arrays';
import { formatDate } from '../../../utils/dates';
import { formatDecimal } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { useDisciplineOptions } from '../../disciplines/hooks';
import { getAverage, isOnPodium } from '../standings';
import useScoreFormatter from '../useScoreFormatter';

const formatAverage = average => formatDecimal(average, 1);

/** Compares completed `results`, newest first, within one discipline by their series average. */
const AthleteResultsSummary = ({ results }) => {
  const { t } = useTranslation('results');
  const disciplineKeys = [...new Set(results.map(result => result.tournament.discipline))];
  const [selectedKey, setSelectedKey] = useState(null);
  const disciplineKey = disciplineKeys.includes(selectedKey) ? selectedKey : disciplineKeys[0];
  const disciplineOptions = useDisciplineOptions(disciplineKeys);
  const formatScore = useScoreFormatter(disciplineKey);

  const shownResults = results.filter(result => result.tournament.discipline === disciplineKey);
  const points = [...shownResults].reverse().map(({ tournament, standing }) => ({
    label: formatDate(tournament.startDate, 'dayMonth'),
    value: getAverage(standing),
  }));
  const bestTotal = Math.max(...shownResults.map(result => result.standing.total));
  const average = sumValues(points.map(point => point.value)) / points.length;
  const podiumCount = shownResults.filter(result => isOnPodium({ rank: result.finalRank })).length;

  return (
    <>
      {disciplineKeys.length > 1 && (
        <ChipBar
          isInset
          options={disciplineOptions}
          value={disciplineKey}
          onChange={setSelectedKey}
        />
      )}
      <Card>
        <StatStrip
          stats={[
            { label: t('athlete.best'), value: formatScore(bestTotal), color: 'accentText' },
            { label: t('perSeries'), value: formatAverage(average) },
            { label: t('athlete.podiums'), value: podiumCount },
          ]}
        />
        {points.length > 1 && (
          <TrendChart label={t('perSeries')} data={points} formatValue={formatAverage} />
        )}
        <Text variant="caption" color="textMuted">
          {joinDetails(
            t(`disciplines.${disciplineKey}`),
            t('athlete.tournamentCount', { count: points.length }),
          )}
        </Text>
      </Card>
    </>
  );
};

export default AthleteResultsSummary;
