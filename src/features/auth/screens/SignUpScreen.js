import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useSignUpMutation } from '../../../api';
import { EmailField, FormScreen, TextButton, useApiForm } from '../../../components';
import { buildEmailSchema, buildNameSchema, yup } from '../../../utils/validation';
import useOpenPrivacyPolicy from '../../privacy/useOpenPrivacyPolicy';
import LanguageButton from '../../settings/components/LanguageButton';
import BirthDateField from '../components/BirthDateField';
import FullNameField from '../components/FullNameField';
import NewPasswordField from '../components/NewPasswordField';
import { newPasswordSchema } from '../passwordSchema';
import { startSession } from '../session';

const schema = yup.object({
  name: buildNameSchema(),
  email: buildEmailSchema().required(),
  password: newPasswordSchema,
  dateOfBirth: yup.string().required(),
});

const SignUpScreen = () => {
  const { t, i18n } = useTranslation('auth');
  const dispatch = useDispatch();
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  const [signUp] = useSignUpMutation();
  const form = useApiForm({
    schema,
    defaultValues: { name: '', email: '', password: '', dateOfBirth: null },
    onSubmit: async values => {
      const session = await signUp({ body: { ...values, locale: i18n.language } }).unwrap();
      await dispatch(startSession(session));
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('signUp.title')}
      submitLabel={t('signUp.submit')}
      actions={<LanguageButton />}
    >
      <FullNameField
        control={form.control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField control={form.control} />
      <BirthDateField control={form.control} hint={t('signUp.dateOfBirthHint')} />
      {openPrivacyPolicy && <TextButton label={t('privacy:policy')} onPress={openPrivacyPolicy} />}
    </FormScreen>
  );
};

export default SignUpScreen;
