import { useTranslation } from 'react-i18next';
import { useGetRosterQuery } from '../../../api';
import { QueryScreen } from '../../../components';
import GroupForm from '../components/GroupForm';

const GroupFormScreen = ({ route }) => {
  const { t } = useTranslation('roster');
  const groupId = route.params?.groupId;
  const query = useGetRosterQuery({ groupId }, { skip: !groupId });

  return groupId ? (
    <QueryScreen query={query} title={t('group.edit')}>
      {roster => <GroupForm roster={roster} />}
    </QueryScreen>
  ) : (
    <GroupForm />
  );
};

export default GroupFormScreen;
