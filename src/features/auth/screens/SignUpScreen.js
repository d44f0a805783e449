import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useSignUpMutation } from '../../../api';
import {
  DateField,
  EmailField,
  FormScreen,
  PasswordField,
  TextField,
  useApiForm,
} from '../../../components';
import { addToDate, getToday } from '../../../utils/dates';
import { buildEmailSchema, buildNameSchema, yup } from '../../../utils/validation';
import LanguageButton from '../../settings/components/LanguageButton';
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '../passwordSchema';
import { startSession } from '../session';

const INITIAL_AGE_YEARS = 25;

const schema = yup.object({
  name: buildNameSchema(),
  email: buildEmailSchema().required(),
  password: newPasswordSchema,
  dateOfBirth: yup.string().required(),
});

const SignUpScreen = () => {
  const { t, i18n } = useTranslation('auth');
  const dispatch = useDispatch();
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
      <TextField
        control={form.control}
        name="name"
        label={t('form.fullName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <EmailField control={form.control} />
      <PasswordField
        control={form.control}
        autoComplete="new-password"
        hint={t('validation.minLength', { min: MIN_PASSWORD_LENGTH })}
      />
      <DateField
        control={form.control}
        name="dateOfBirth"
        label={t('form.dateOfBirth')}
        hint={t('signUp.dateOfBirthHint')}
        maxDate={getToday()}
        initialDate={addToDate(getToday(), -INITIAL_AGE_YEARS, 'years')}
      />
    </FormScreen>
  );
};

export default SignUpScreen;
