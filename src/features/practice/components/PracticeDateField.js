import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components';
import { getToday } from '../../../utils/dates';
import { buildMessage, yup } from '../../../utils/validation';

/** Practice belongs to no club, so the future is judged in the device's time zone. */
export const practiceDateSchema = yup
  .string()
  .required()
  .test('past', buildMessage('practice:errors.future_practice_date'), date => date <= getToday());

const PracticeDateField = ({ control }) => {
  const { t } = useTranslation('practice');
  return <DateField control={control} name="date" label={t('date')} maxDate={getToday()} />;
};

export default PracticeDateField;
