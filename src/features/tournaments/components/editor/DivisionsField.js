import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField, TextButton, TextField } from '../../../../components';
import { addDivision, MAX_DIVISION_LENGTH } from '../../tournamentForm';

const SUGGESTION_KEYS = ['women', 'men', 'juniors', 'seniors'];

const DivisionsField = ({ form }) => {
  const { t } = useTranslation('tournaments');
  const { control } = form;
  const divisions = useWatch({ control, name: 'divisions' });
  const suggestions = SUGGESTION_KEYS.map(key => t(`editor.divisionSuggestions.${key}`));
  const options = [...new Set([...suggestions, ...divisions])].map(name => ({
    value: name,
    label: name,
  }));

  const addTypedDivision = () => {
    form.setValue('divisions', addDivision(divisions, form.getValues('newDivision')), {
      shouldDirty: true,
    });
    form.setValue('newDivision', '');
  };

  return (
    <>
      <ChipField
        isMultiple
        control={control}
        name="divisions"
        label={t('fields.divisions')}
        hint={t('editor.divisionsHint')}
        options={options}
      />
      <TextField
        control={control}
        name="newDivision"
        label={t('editor.otherDivision')}
        maxLength={MAX_DIVISION_LENGTH}
        submitBehavior="submit"
        onSubmitEditing={addTypedDivision}
        trailing={<TextButton label={t('actions.add')} onPress={addTypedDivision} />}
      />
    </>
  );
};

export default DivisionsField;
