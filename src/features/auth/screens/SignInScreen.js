import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useGetSignInOptionsQuery, useSignInMutation } from '../../../api';
import {
  EmailField,
  PasswordField,
  Row,
  SubmitButton,
  Text,
  TextButton,
  useApiForm,
} from '../../../components';
import { buildEmailSchema, yup } from '../../../utils/validation';
import LanguageButton from '../../settings/components/LanguageButton';
import BrandScreen from '../components/BrandScreen';
import FederatedSignInButton from '../components/FederatedSignInButton';
import ForgotPasswordButton from '../components/ForgotPasswordButton';
import { startSession } from '../session';

const schema = yup.object({
  email: buildEmailSchema().required(),
  password: yup.string().required(),
});

const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const provider = useGetSignInOptionsQuery().data?.provider;
  const [signIn] = useSignInMutation();
  const form = useApiForm({
    schema,
    defaultValues: { email: '', password: '' },
    onSubmit: async body => dispatch(startSession(await signIn({ body }).unwrap())),
  });

  return (
    <BrandScreen
      headline={t('signIn.headline')}
      accentHeadline={t('signIn.accentHeadline')}
      message={t('signIn.tagline')}
      action={<LanguageButton />}
    >
      <EmailField
        control={form.control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} enterKeyHint="go" onSubmitEditing={form.submitForm} />
      <ForgotPasswordButton getEmail={() => form.getValues('email')} />
      <SubmitButton form={form} label={t('signIn.submit')} />
      {provider && <FederatedSignInButton provider={provider} />}
      <Row gap="xs" justify="center" wrap>
        <Text variant="bodySmall" color="textMuted">
          {t('signIn.newHere')}
        </Text>
        <TextButton label={t('signUp.title')} onPress={() => navigation.navigate('SignUp')} />
      </Row>
    </BrandScreen>
  );
};

export default SignInScreen;
