import { useTranslation } from 'react-i18next';
import { useChangePasswordMutation } from '../../../api';
import { Banner, FormScreen, PasswordField, useApiForm, useToast } from '../../../components';
import { yup } from '../../../utils/validation';
import ForgotPasswordButton from '../components/ForgotPasswordButton';
import NewPasswordField from '../components/NewPasswordField';
import { useCurrentUser } from '../hooks';
import { newPasswordSchema } from '../passwordSchema';

const schema = yup.object({ password: yup.string().required(), newPassword: newPasswordSchema });

const ChangePasswordScreen = ({ navigation }) => {
  const { t } = useTranslation('auth');
  const user = useCurrentUser();
  const showToast = useToast();
  const [changePassword] = useChangePasswordMutation();
  const form = useApiForm({
    schema,
    defaultValues: { password: '', newPassword: '' },
    onSubmit: async body => {
      await changePassword({ body }).unwrap();
      showToast(t('password.changed'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('password.change')}
      subtitle={user.email}
      submitLabel={t('password.submit')}
    >
      <PasswordField
        control={form.control}
        label={t('password.current')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <ForgotPasswordButton getEmail={() => user.email} />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('password.new')}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <Banner icon="cellphone-lock" message={t('password.otherDevices')} />
    </FormScreen>
  );
};

export default ChangePasswordScreen;
