import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUpdateRegistrationMutation } from '../../../../api';
import { FormScreen, TextField, useApiForm, useToast } from '../../../../components';
import { buildNumberSchema, yup } from '../../../../utils/validation';
import DivisionField from '../DivisionField';
import HomeClubField from '../HomeClubField';
import WithdrawButton from '../WithdrawButton';
import AdmissionActions from './AdmissionActions';
import EntrySummary from './EntrySummary';

const MAX_START_NUMBER = 999_999_999;

const confirmedEntrySchema = yup.object({
  startNumber: buildNumberSchema().required().integer().min(1).max(MAX_START_NUMBER),
});
const unconfirmedEntrySchema = yup.object({ startNumber: yup.string().strip() });

/** @param {{entry: import('../../../../api/generated/types').Registration}} props */
const EntryForm = ({ entry, tournament }) => {
  const { t } = useTranslation('tournaments');
  const navigation = useNavigation();
  const showToast = useToast();
  const [updateRegistration] = useUpdateRegistrationMutation();
  const isConfirmed = entry.status === 'confirmed';

  const form = useApiForm({
    schema: isConfirmed ? confirmedEntrySchema : unconfirmedEntrySchema,
    values: {
      startNumber: String(entry.startNumber ?? ''),
      division: entry.division,
      homeClub: entry.homeClub,
    },
    resetOptions: { keepDirtyValues: true },
    onSubmit: async body => {
      await updateRegistration({ registrationId: entry.id, body }).unwrap();
      showToast(t('saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={t('entries.detailTitle')} subtitle={tournament.name}>
      <EntrySummary entry={entry} />
      {isConfirmed ? (
        <TextField
          control={form.control}
          name="startNumber"
          label={t('fields.startNumber')}
          inputMode="numeric"
          selectTextOnFocus
        />
      ) : (
        <AdmissionActions entry={entry} />
      )}
      <DivisionField control={form.control} tournament={tournament} />
      <HomeClubField control={form.control} />
      <WithdrawButton entry={entry} tournament={tournament} />
    </FormScreen>
  );
};

export default EntryForm;
