import { useTranslation } from 'react-i18next';
import { EmailField, SubmitButton, useApiForm } from '../../../components';
import { buildEmailSchema, yup } from '../../../utils/validation';
import BirthDateField from '../../auth/components/BirthDateField';
import NewPasswordField from '../../auth/components/NewPasswordField';
import { newPasswordSchema } from '../../auth/passwordSchema';

const credentialsSchema = yup.object({
  email: buildEmailSchema().required(),
  password: newPasswordSchema,
});
const schemaWithBirthDate = credentialsSchema.shape({ dateOfBirth: yup.string().required() });

/** @param {{invitation: import('../../../api/generated/types').ProfileInvitation}} props */
const ClaimForm = ({ invitation, onSubmit }) => {
  const { t } = useTranslation('members');
  const form = useApiForm({
    schema: invitation.needsDateOfBirth ? schemaWithBirthDate : credentialsSchema,
    // The contact address of a junior usually belongs to a parent.
    defaultValues: {
      email: invitation.allowsGuardian ? '' : (invitation.contactEmail ?? ''),
      password: '',
      dateOfBirth: null,
    },
    onSubmit,
  });

  return (
    <>
      <EmailField control={form.control} />
      <NewPasswordField control={form.control} />
      {invitation.needsDateOfBirth && <BirthDateField control={form.control} />}
      <SubmitButton form={form} label={t('claim.submit')} />
    </>
  );
};

export default ClaimForm;
