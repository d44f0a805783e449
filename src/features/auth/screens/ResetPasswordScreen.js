import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useResetPasswordMutation } from '../../../api';
import { Button, FormScreen, useApiForm } from '../../../components';
import { yup } from '../../../utils/validation';
import FormIntroduction from '../components/FormIntroduction';
import NewPasswordField from '../components/NewPasswordField';
import OutcomeScreen from '../components/OutcomeScreen';
import { newPasswordSchema } from '../passwordSchema';

const schema = yup.object({ newPassword: newPasswordSchema });

const ResetPasswordScreen = ({ navigation, route }) => {
  const { t } = useTranslation('auth');
  const [resetPassword, { error }] = useResetPasswordMutation();
  // The reset signs this phone out too, which clears the mutation's own state.
  const [isComplete, setIsComplete] = useState(false);
  const form = useApiForm({
    schema,
    defaultValues: { newPassword: '' },
    onSubmit: async ({ newPassword }) => {
      await resetPassword({ body: { token: route.params.token, newPassword } }).unwrap();
      setIsComplete(true);
    },
  });

  if (isComplete) {
    return (
      <OutcomeScreen
        title={t('forgotPassword.title')}
        icon="lock-check"
        headline={t('password.changed')}
        message={t('resetPassword.doneMessage')}
      />
    );
  }
  return (
    <FormScreen form={form} title={t('forgotPassword.title')} submitLabel={t('password.submit')}>
      <FormIntroduction
        icon="lock-reset"
        headline={t('resetPassword.headline')}
        message={t('resetPassword.message')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('password.new')}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      {error?.code === 'invalid_reset_token' && (
        <Button
          variant="secondary"
          icon="email-outline"
          label={t('resetPassword.requestAgain')}
          onPress={() => navigation.navigate('ForgotPassword')}
        />
      )}
    </FormScreen>
  );
};

export default ResetPasswordScreen;
