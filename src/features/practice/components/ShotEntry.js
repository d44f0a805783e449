import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components';
import useScoreText from '../../disciplines/useScoreText';
import { findShot, setShot } from '../entries';
import { isInnerTenScore, isValidShotScore, TEN_POINTS } from '../shotScoring';
import EntryActions from './EntryActions';
import KeypadPanel from './KeypadPanel';

/** Enters the shot of `editor.slot` by its value. */
const ShotEntry = ({ editor, discipline }) => {
  const { t } = useTranslation('practice');
  const { session, slot } = editor;
  const savedShot = findShot(session, slot);
  const input = useScoreText(savedShot?.score);
  const [innerTenChoice, setInnerTenChoice] = useState(null);
  const { score } = input;
  const isValid = score !== null && isValidShotScore(discipline, score);
  const isTen = isValid && score >= TEN_POINTS;
  const innerTenDefault = input.text ? isInnerTenScore(discipline, score) : savedShot?.isInnerTen;
  const isInnerTen = isTen && (innerTenChoice ?? innerTenDefault);
  const errorKey = discipline.isDecimal ? 'entry.invalidDecimalShot' : 'entry.invalidIntegerShot';

  const saveShot = () =>
    editor.applyChange(setShot(session, slot, { score, isInnerTen, x: null, y: null }));

  return (
    <KeypadPanel
      label={t('entry.shotOfSeries', { series: slot.seriesIndex + 1, shot: slot.shotIndex + 1 })}
      input={input}
      discipline={discipline}
      errorMessage={score !== null && !isValid ? t(errorKey) : null}
      accessory={
        <Chip
          role="checkbox"
          label={t('entry.innerTen')}
          isSelected={isInnerTen}
          disabled={!isTen}
          onPress={() => setInnerTenChoice(!isInnerTen)}
        />
      }
    >
      <EntryActions
        editor={editor}
        label={t('entry.saveShot')}
        disabled={!isValid}
        onPress={saveShot}
      />
    </KeypadPanel>
  );
};

export default ShotEntry;
