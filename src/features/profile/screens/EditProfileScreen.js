import { useTranslation } from 'react-i18next';
import { useUpdateCurrentUserMutation } from '../../../api';
import { FormScreen, SectionHeader, TextField, useApiForm, useToast } from '../../../components';
import BirthDateField from '../../auth/components/BirthDateField';
import FullNameField from '../../auth/components/FullNameField';
import { useCurrentUser } from '../../auth/hooks';
import PhotoField from '../components/PhotoField';
import { profileSchema, toProfileBody, toProfileValues } from '../profileForm';

const EditProfileScreen = ({ navigation }) => {
  const { t } = useTranslation('profile');
  const user = useCurrentUser();
  const showToast = useToast();
  const [updateCurrentUser] = useUpdateCurrentUserMutation();
  const form = useApiForm({
    schema: profileSchema,
    defaultValues: toProfileValues(user),
    onSubmit: async values => {
      await updateCurrentUser({ body: toProfileBody(values) }).unwrap();
      showToast(t('saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={t('edit.title')} subtitle={user.email}>
      <PhotoField form={form} name="photo" personName={user.name} />
      <FullNameField control={form.control} />
      <BirthDateField
        control={form.control}
        disabled={user.isMinor}
        hint={user.isMinor && t('edit.birthDateLocked')}
      />
      <TextField
        control={form.control}
        name="phone"
        label={t('edit.phone')}
        hint={t('edit.visibility')}
        inputMode="tel"
        autoComplete="tel"
      />
      <SectionHeader title={t('emergency.title')} isLarge />
      <TextField
        control={form.control}
        name="emergencyContactName"
        label={t('emergency.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        control={form.control}
        name="emergencyContactPhone"
        label={t('emergency.phone')}
        inputMode="tel"
        autoComplete="off"
      />
    </FormScreen>
  );
};

export default EditProfileScreen;
