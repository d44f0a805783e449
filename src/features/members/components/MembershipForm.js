import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateMembershipMutation } from '../../../api';
import {
  ChipField,
  ChoiceField,
  DateField,
  FormScreen,
  useApiForm,
  useToast,
} from '../../../components';
import { yup } from '../../../utils/validation';
import { listRoleOptions, rolesSchema } from '../roles';

const STATUSES = ['active', 'suspended', 'guest'];

const schema = yup.object({ roles: rolesSchema });

/** @param {{member: import('../../../api/generated/types').MemberDetail}} props */
const MembershipForm = ({ member }) => {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const showToast = useToast();
  const [updateMembership] = useUpdateMembershipMutation();
  const form = useApiForm({
    schema,
    defaultValues: {
      roles: member.roles,
      status: member.standing?.status ?? 'active',
      memberSince: member.details?.memberSince,
      expiresOn: member.standing?.expiresOn,
    },
    onSubmit: async body => {
      await updateMembership({ membershipId: member.id, body }).unwrap();
      showToast(t('saved'));
      navigation.goBack();
    },
  });
  const status = useWatch({ control: form.control, name: 'status' });

  return (
    <FormScreen form={form} title={t('membership.title')} subtitle={member.person.name}>
      <ChoiceField
        control={form.control}
        name="roles"
        label={t('membership.roles')}
        options={listRoleOptions({ hasLogin: member.standing?.hasLogin })}
        isMultiple
      />
      <ChipField
        control={form.control}
        name="status"
        label={t('membership.status')}
        hint={t(`statusHints.${status}`)}
        options={STATUSES.map(value => ({ value, label: t(`status.${value}`) }))}
      />
      <DateField
        control={form.control}
        name="expiresOn"
        label={t('membership.expiresOn')}
        hint={t('membership.expiresOnHint')}
        placeholder={t('membership.noExpiry')}
        isClearable
      />
      <DateField control={form.control} name="memberSince" label={t('membership.memberSince')} />
    </FormScreen>
  );
};

export default MembershipForm;
