import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useSignUpWithCodeMutation } from '../../../api';
import { Sheet, SubmitButton, Text, useApiForm } from '../../../components';
import { buildNameSchema, yup } from '../../../utils/validation';
import { startSession } from '../session';
import BirthDateField from './BirthDateField';
import FullNameField from './FullNameField';

const schema = yup.object({ name: buildNameSchema(), dateOfBirth: yup.string().required() });

/** Completes the first sign-in through the provider. `credentials` is `{code, codeVerifier}`. */
const FederatedSignUpSheet = ({ credentials, suggestedName, onClose }) => {
  const { t, i18n } = useTranslation('auth');
  const dispatch = useDispatch();
  const [signUpWithCode] = useSignUpWithCodeMutation();
  const form = useApiForm({
    schema,
    defaultValues: { name: suggestedName, dateOfBirth: null },
    onSubmit: async values => {
      const body = { ...values, ...credentials, locale: i18n.language };
      await dispatch(startSession(await signUpWithCode({ body }).unwrap()));
    },
  });

  return (
    <Sheet
      title={t('federated.signUpTitle')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('signUp.submit')} />}
    >
      <Text color="textMuted">{t('federated.signUpMessage')}</Text>
      <FullNameField control={form.control} />
      <BirthDateField control={form.control} hint={t('signUp.dateOfBirthHint')} />
    </Sheet>
  );
};

export default FederatedSignUpSheet;
