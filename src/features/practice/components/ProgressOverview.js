import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipBar, Divider, SectionHeader, StatStrip } from '../../../components';
import { formatNumber } from '../../../utils/numbers';
import { useDiscipline, useDisciplineOptions } from '../../disciplines/hooks';
import { formatScore } from '../../disciplines/scores';
import {
  filterByDiscipline,
  getBestAverage,
  getOverallAverage,
  listPracticedDisciplines,
} from '../statistics';
import TrendCard from './TrendCard';

/** An athlete's average, best and trend, for one practised discipline at a time. */
const ProgressOverview = ({ points }) => {
  const { t } = useTranslation('practice');
  const [chosenKey, setChosenKey] = useState(null);
  const disciplineKeys = listPracticedDisciplines(points);
  const disciplineOptions = useDisciplineOptions(disciplineKeys);
  const discipline = useDiscipline(
    disciplineKeys.includes(chosenKey) ? chosenKey : disciplineKeys[0],
  );
  if (!discipline) {
    return null;
  }

  const disciplinePoints = filterByDiscipline(points, discipline.key);
  const formatCourse = average => formatScore(average * discipline.defaultSeriesCount, discipline);
  const stats = [
    { label: t('stats.average'), value: formatCourse(getOverallAverage(disciplinePoints)) },
    {
      label: t('stats.best'),
      value: formatCourse(getBestAverage(disciplinePoints)),
      color: 'accentText',
    },
    { label: t('stats.sessions'), value: formatNumber(disciplinePoints.length) },
  ];

  return (
    <>
      {disciplineOptions.length > 1 ? (
        <ChipBar
          options={disciplineOptions}
          value={discipline.key}
          onChange={setChosenKey}
          isInset
        />
      ) : (
        <SectionHeader title={disciplineOptions[0].label} />
      )}
      <TrendCard points={disciplinePoints} discipline={discipline}>
        <StatStrip stats={stats} />
        <Divider />
      </TrendCard>
    </>
  );
};

export default ProgressOverview;
