import { useTranslation } from 'react-i18next';
import { useUpdateManagedPersonMutation } from '../../../api';
import { Sheet, SubmitButton, useApiForm, useToast } from '../../../components';
import { yup } from '../../../utils/validation';
import BirthDateField from '../../auth/components/BirthDateField';

const schema = yup.object({ dateOfBirth: yup.string().required() });

/**
 * A guardian's correction for a minor with a login, who cannot change the date themselves.
 *
 * @param {{member: import('../../../api/generated/types').MemberDetail}} props
 */
const BirthDateSheet = ({ member, onClose }) => {
  const { t } = useTranslation('members');
  const showToast = useToast();
  const [updatePerson] = useUpdateManagedPersonMutation();
  const form = useApiForm({
    schema,
    defaultValues: { dateOfBirth: member.details.dateOfBirth },
    onSubmit: async body => {
      await updatePerson({ membershipId: member.id, body }).unwrap();
      onClose();
      showToast(t('saved'));
    },
  });

  return (
    <Sheet title={member.person.name} onClose={onClose} footer={<SubmitButton form={form} />}>
      <BirthDateField control={form.control} hint={t('person.correctionHint')} />
    </Sheet>
  );
};

export default BirthDateSheet;
