import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api/errors';
import { Column, Stepper, Text } from '../../../components';
import { validateSeries } from '../../disciplines/scores';
import useScoreText from '../../disciplines/useScoreText';
import { setSeriesTotal, SHOTS_PER_SERIES } from '../entries';
import EntryActions from './EntryActions';
import KeypadPanel from './KeypadPanel';

/** Enters the series of `editor.slot` as a total. */
const SeriesEntry = ({ editor, discipline }) => {
  const { t } = useTranslation('practice');
  const { session, slot } = editor;
  const savedSeries = session.series[slot.seriesIndex];
  // The sum of a few single shots is not the total of a full series.
  const input = useScoreText(savedSeries?.shots.length === 0 ? savedSeries.score : null);
  const [innerTens, setInnerTens] = useState(savedSeries?.innerTens ?? 0);
  const { score } = input;
  const error = score === null ? null : validateSeries(discipline, score, innerTens);

  const innerTenStepper = (
    <Column align="center" gap="xs">
      <Text variant="label" color="textMuted">
        {t('stats.innerTens')}
      </Text>
      <Stepper
        label={t('stats.innerTens')}
        value={innerTens}
        max={SHOTS_PER_SERIES}
        onChange={setInnerTens}
      />
    </Column>
  );

  return (
    <KeypadPanel
      label={t('entry.series', { number: slot.seriesIndex + 1 })}
      input={input}
      discipline={discipline}
      errorMessage={error && getErrorMessage(error)}
      accessory={innerTenStepper}
    >
      <EntryActions
        editor={editor}
        label={t('entry.saveSeries')}
        disabled={score === null || error !== null}
        onPress={() => editor.applyChange(setSeriesTotal(session, slot, { score, innerTens }))}
      />
    </KeypadPanel>
  );
};

export default SeriesEntry;
