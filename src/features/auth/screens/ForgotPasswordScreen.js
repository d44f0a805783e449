import { useTranslation } from 'react-i18next';
import { useRequestPasswordResetMutation } from '../../../api';
import { EmailField, FormScreen, useApiForm } from '../../../components';
import { buildEmailSchema, yup } from '../../../utils/validation';
import FormIntroduction from '../components/FormIntroduction';
import OutcomeScreen from '../components/OutcomeScreen';

const schema = yup.object({ email: buildEmailSchema().required() });

const ForgotPasswordScreen = ({ route }) => {
  const { t } = useTranslation('auth');
  const [requestPasswordReset, { isSuccess, originalArgs }] = useRequestPasswordResetMutation();
  const form = useApiForm({
    schema,
    defaultValues: { email: route.params?.email ?? '' },
    onSubmit: body => requestPasswordReset({ body }).unwrap(),
  });

  if (isSuccess) {
    return (
      <OutcomeScreen
        title={t('forgotPassword.title')}
        icon="email-fast"
        headline={t('forgotPassword.sentTitle')}
        message={t('forgotPassword.sentMessage', { email: originalArgs.body.email })}
      />
    );
  }
  return (
    <FormScreen
      form={form}
      title={t('forgotPassword.title')}
      submitLabel={t('forgotPassword.submit')}
    >
      <FormIntroduction
        icon="email-lock"
        headline={t('forgotPassword.headline')}
        message={t('forgotPassword.message')}
      />
      <EmailField control={form.control} enterKeyHint="send" onSubmitEditing={form.submitForm} />
    </FormScreen>
  );
};

export default ForgotPasswordScreen;
