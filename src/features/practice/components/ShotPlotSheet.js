import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ChipBar, Sheet, StatStrip, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatScore } from '../../disciplines/scores';
import { describeGroupCenter, formatMillimeters } from '../labels';
import { listPlacedShots, measureGroup, sumSession } from '../statistics';
import ShotPlot from './ShotPlot';

/** The enlarged plot of a session, or of one of its series. */
const ShotPlotSheet = ({ session, discipline, onClose }) => {
  const { t } = useTranslation('practice');
  const { width, height } = useWindowDimensions();
  const [seriesIndex, setSeriesIndex] = useState(null);
  const series = seriesIndex === null ? session.series : [session.series[seriesIndex]];
  const shots = listPlacedShots(series);
  const group = measureGroup(shots);
  const { total, innerTens } = sumSession({ series });
  const options = [
    { value: null, label: t('all') },
    ...session.series.map((_, index) => ({
      value: index,
      label: t('entry.seriesShort', { number: index + 1 }),
    })),
  ];

  return (
    <Sheet title={t('plot.title')} onClose={onClose}>
      <ChipBar options={options} value={seriesIndex} onChange={setSeriesIndex} isInset />
      <ShotPlot
        face={discipline.targetFace}
        shots={shots}
        size={Math.min(width - 2 * spacing.xl, height * 0.4)}
        hasRingNumbers
      />
      <Text variant="bodySmall" color="textMuted" align="center">
        {group ? describeGroupCenter(group.center) : t('group.unknown')}
      </Text>
      <StatStrip
        stats={[
          { label: t('stats.total'), value: formatScore(total, discipline) },
          { label: t('stats.innerTens'), value: innerTens },
          {
            label: t('stats.meanRadius'),
            value: group ? formatMillimeters(group.meanRadiusMm) : '–',
          },
        ]}
      />
    </Sheet>
  );
};

export default ShotPlotSheet;
