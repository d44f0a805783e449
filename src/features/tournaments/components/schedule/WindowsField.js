import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, DateField, IconButton, Row, TextButton, TimeField } from '../../../../components';
import { addToDate } from '../../../../utils/dates';
import { MAX_WINDOW_COUNT } from '../../scheduleForm';

/** Edits the form's `windows`: the times of day in which relays may take place. */
const WindowsField = ({ form, tournament }) => {
  const { t } = useTranslation('tournaments', { keyPrefix: 'scheduleForm' });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'windows' });

  const addWindow = () => {
    const lastWindow = form.getValues('windows').at(-1);
    const date =
      lastWindow.date < tournament.endDate ? addToDate(lastWindow.date, 1) : lastWindow.date;
    append({ ...lastWindow, date }, { shouldFocus: false });
  };

  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <Row gap="xs" align="flex-end">
            <DateField
              control={control}
              name={`windows.${index}.date`}
              label={t('day')}
              minDate={tournament.startDate}
              maxDate={tournament.endDate}
              style={styles.field}
            />
            {fields.length > 1 && (
              <IconButton
                variant="plain"
                icon="delete-outline"
                label={t('removeWindow')}
                onPress={() => remove(index)}
              />
            )}
          </Row>
          <Row gap="sm" align="flex-start">
            <TimeField
              control={control}
              name={`windows.${index}.startsAt`}
              label={t('from')}
              style={styles.field}
            />
            <TimeField
              control={control}
              name={`windows.${index}.endsAt`}
              label={t('until')}
              style={styles.field}
            />
          </Row>
        </Card>
      ))}
      {fields.length < MAX_WINDOW_COUNT && (
        <TextButton icon="plus" label={t('addWindow')} onPress={addWindow} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  field: { flex: 1 },
});

export default WindowsField;
