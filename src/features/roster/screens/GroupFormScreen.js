import { useTranslation } from 'react-i18next';
import GroupForm from '../components/GroupForm';
import RosterLoader from '../components/RosterLoader';

const GroupFormScreen = ({ route }) => {
  const { t } = useTranslation('roster');
  const groupId = route.params?.groupId;
  return groupId ? (
    <RosterLoader groupId={groupId} title={t('group.edit')}>
      {roster => <GroupForm roster={roster} />}
    </RosterLoader>
  ) : (
    <GroupForm />
  );
};

export default GroupFormScreen;
