import { useTranslation } from 'react-i18next';
import { DateField, Sheet, SubmitButton, useApiForm } from '../../../components';
import { addToDate } from '../../../utils/dates';
import { buildMessage, yup } from '../../../utils/validation';

const MAX_PERIOD_YEARS = 5;

const schema = yup.object({
  endDate: yup
    .string()
    .test(
      'period',
      buildMessage('reports:errors.invalid_report_period', { maxYears: MAX_PERIOD_YEARS }),
      (endDate, { parent: { startDate } }) =>
        startDate <= endDate && endDate < addToDate(startDate, MAX_PERIOD_YEARS, 'years'),
    ),
});

const CustomPeriodSheet = ({ period, onChange, onClose }) => {
  const { t } = useTranslation('reports');
  const form = useApiForm({
    schema,
    defaultValues: period,
    onSubmit: values => {
      onClose();
      onChange({ ...values, key: 'custom' });
    },
  });

  return (
    <Sheet
      title={t('periods.custom')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('filters.apply')} />}
    >
      <DateField control={form.control} name="startDate" label={t('filters.startDate')} />
      <DateField control={form.control} name="endDate" label={t('filters.endDate')} />
    </Sheet>
  );
};

export default CustomPeriodSheet;
