import { useTranslation } from 'react-i18next';
import RollCallForm from '../components/RollCallForm';
import RosterLoader from '../components/RosterLoader';

const RollCallScreen = ({ route }) => {
  const { t } = useTranslation('roster');
  const { groupId, date } = route.params;
  return (
    <RosterLoader groupId={groupId} title={t('rollCall.title')}>
      {roster => <RollCallForm roster={roster} initialDate={date} />}
    </RosterLoader>
  );
};

export default RollCallScreen;
