import { useTranslation } from 'react-i18next';
import { useJoinClubMutation } from '../../../api';
import { ChipField, FormScreen, TextField, useApiForm } from '../../../components';
import { yup } from '../../../utils/validation';
import useEnterClub from '../useEnterClub';

const schema = yup.object({ inviteCode: yup.string().trim().required() });

const JoinClubScreen = ({ route }) => {
  const { t } = useTranslation('clubs');
  const openClub = useEnterClub();
  const [joinClub] = useJoinClubMutation();
  const form = useApiForm({
    schema,
    defaultValues: { inviteCode: route.params?.inviteCode ?? '', role: 'athlete' },
    onSubmit: async body => {
      const membership = await joinClub({ body }).unwrap();
      await openClub(membership.club.id);
    },
  });

  return (
    <FormScreen form={form} title={t('join.title')} submitLabel={t('join.submit')}>
      <TextField
        control={form.control}
        name="inviteCode"
        label={t('join.inviteCode')}
        hint={t('join.inviteCodeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
      <ChipField
        control={form.control}
        name="role"
        label={t('join.role')}
        hint={t('join.roleHint')}
        options={[
          { value: 'athlete', label: t('roles.athlete') },
          { value: 'follower', label: t('join.follower') },
        ]}
      />
    </FormScreen>
  );
};

export default JoinClubScreen;
