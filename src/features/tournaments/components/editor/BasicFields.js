import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, TextField } from '../../../../components';
import { getToday } from '../../../../utils/dates';
import { useCurrentClub } from '../../../clubs/hooks';
import { shiftDependentDates } from '../../tournamentForm';
import FieldPair from './FieldPair';

const useDependentDates = ({ watch, getValues, setValue }) => {
  const { timezone } = useCurrentClub();

  useEffect(() => {
    let previousStartDate = getValues('startDate');
    const subscription = watch((values, { name }) => {
      if (name === 'startDate' && values.startDate !== previousStartDate) {
        const dates = shiftDependentDates(values, previousStartDate, getToday(timezone));
        previousStartDate = values.startDate;
        setValue('endDate', dates.endDate, { shouldValidate: true });
        setValue('registrationDeadline', dates.registrationDeadline);
      }
    });
    return () => subscription.unsubscribe();
  }, [watch, getValues, setValue, timezone]);
};

const BasicFields = ({ form }) => {
  const { t } = useTranslation('tournaments');
  const { control } = form;
  const startDate = useWatch({ control, name: 'startDate' });
  useDependentDates(form);

  return (
    <>
      <TextField control={control} name="name" label={t('form.name')} autoCapitalize="words" />
      <TextField control={control} name="venue" label={t('fields.venue')} autoCapitalize="words" />
      <FieldPair>
        <DateField control={control} name="startDate" label={t('fields.startDate')} />
        <DateField
          control={control}
          name="endDate"
          label={t('fields.endDate')}
          minDate={startDate}
        />
      </FieldPair>
    </>
  );
};

export default BasicFields;
