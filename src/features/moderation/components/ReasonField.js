import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceRow, Field, ListGroup } from '../../../components';

const ReasonField = ({ control, name, reasons }) => {
  const { t } = useTranslation('moderation');
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={t('report.reason')} error={fieldState.error}>
      <ListGroup>
        {reasons.map(reason => (
          <ChoiceRow
            key={reason}
            title={t(`reasons.${reason}`)}
            isSelected={field.value === reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </ListGroup>
    </Field>
  );
};

export default ReasonField;
