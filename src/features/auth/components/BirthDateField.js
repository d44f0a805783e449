import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components';
import { addToDate, getToday } from '../../../utils/dates';

const INITIAL_AGE_YEARS = 25;

const BirthDateField = props => {
  const { t } = useTranslation();
  return (
    <DateField
      name="dateOfBirth"
      label={t('form.dateOfBirth')}
      maxDate={getToday()}
      initialDate={addToDate(getToday(), -INITIAL_AGE_YEARS, 'years')}
      {...props}
    />
  );
};

export default BirthDateField;
