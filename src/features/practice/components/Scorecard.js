import { useTranslation } from 'react-i18next';
import { Card, Column, StatStrip } from '../../../components';
import { formatDecimal } from '../../../utils/numbers';
import { formatScore } from '../../disciplines/scores';
import { findNextSlot, findShot, SHOTS_PER_SERIES } from '../entries';
import { formatShot } from '../labels';
import { getSeriesAverage, sumSession } from '../statistics';
import ScoreStrip from './ScoreStrip';

/** The entries so far, under the totals unless `isCompact`. Pressing one selects it for correction. */
const Scorecard = ({ editor, discipline, isCompact }) => {
  const { t } = useTranslation('practice');
  const { session, slot, mode, selectSlot } = editor;
  const totals = sumSession(session);
  const nextSlot = findNextSlot(session);
  const clearSelection = () => selectSlot(null);

  const buildSeriesCell = (_, seriesIndex) => {
    const series = session.series[seriesIndex];
    const label = t('entry.series', { number: seriesIndex + 1 });
    if (!series) {
      const text = t('entry.seriesShort', { number: seriesIndex + 1 });
      return { label, text, onPress: seriesIndex === nextSlot.seriesIndex ? clearSelection : null };
    }
    const onPress = () => selectSlot({ seriesIndex, shotIndex: 0 });
    return { label, text: formatScore(series.score, discipline), isFilled: true, onPress };
  };

  const buildShotCell = (_, shotIndex) => {
    const shot = findShot(session, { ...slot, shotIndex });
    const label = t('entry.shot', { number: shotIndex + 1 });
    if (!shot) {
      const onPress = shotIndex === nextSlot.shotIndex ? clearSelection : null;
      return { label, text: shotIndex + 1, onPress };
    }
    const onPress = () => selectSlot({ ...slot, shotIndex });
    return { label, text: formatShot(shot, discipline), isFilled: true, onPress };
  };

  const stats = [
    { label: t('stats.total'), value: formatScore(totals.total, discipline), color: 'accentText' },
    {
      label: t('stats.shots'),
      value: `${totals.shotCount}/${session.seriesCount * SHOTS_PER_SERIES}`,
    },
    {
      label: t('stats.perSeries'),
      value: totals.shotCount > 0 ? formatDecimal(getSeriesAverage(totals), 1) : '–',
    },
  ];

  const strips = (
    <Column gap="xs">
      <ScoreStrip
        cells={Array.from({ length: session.seriesCount }, buildSeriesCell)}
        selectedIndex={slot?.seriesIndex}
      />
      {slot && mode !== 'series' && (
        <ScoreStrip
          cells={Array.from({ length: SHOTS_PER_SERIES }, buildShotCell)}
          selectedIndex={slot.shotIndex}
        />
      )}
    </Column>
  );

  return isCompact ? (
    strips
  ) : (
    <Card>
      <StatStrip stats={stats} />
      {strips}
    </Card>
  );
};

export default Scorecard;
