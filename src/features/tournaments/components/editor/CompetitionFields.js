import { useTranslation } from 'react-i18next';
import { SelectField, StepperField } from '../../../../components';
import { useDisciplineOptions } from '../../../disciplines/hooks';
import { MAX_SERIES_COUNT } from '../../tournamentForm';
import DivisionsField from './DivisionsField';

const FORMATS = ['ranking', 'bracket'];
const TIE_BREAKS = ['inner_tens', 'countback'];

const CompetitionFields = ({ form, tournament }) => {
  const { t } = useTranslation('tournaments');
  const disciplineOptions = useDisciplineOptions();
  const { control } = form;
  const hasScores = Boolean(tournament?.hasScores);
  const buildOptions = (key, values) =>
    values.map(value => ({
      value,
      label: t(`${key}.${value}.label`),
      description: t(`${key}.${value}.description`),
    }));

  return (
    <>
      <SelectField
        control={control}
        name="discipline"
        label={t('form.discipline')}
        options={disciplineOptions}
        disabled={hasScores}
      />
      <SelectField
        control={control}
        name="format"
        label={t('fields.format')}
        hint={hasScores && t('editor.fixedByScores')}
        options={buildOptions('formats', FORMATS)}
        disabled={hasScores}
      />
      <SelectField
        control={control}
        name="tieBreak"
        label={t('fields.tieBreak')}
        options={buildOptions('tieBreaks', TIE_BREAKS)}
      />
      <StepperField
        control={control}
        name="seriesCount"
        label={t('fields.seriesCount')}
        hint={t('editor.seriesHint')}
        min={hasScores ? tournament.seriesCount : 1}
        max={MAX_SERIES_COUNT}
      />
      <DivisionsField form={form} />
    </>
  );
};

export default CompetitionFields;
