import { useTranslation } from 'react-i18next';
import { useGetRosterQuery } from '../../../api';
import { QueryScreen } from '../../../components';
import { parseDateParam } from '../../bookings/calendar';
import RollCallForm from '../components/RollCallForm';

const RollCallScreen = ({ route }) => {
  const { t } = useTranslation('roster');
  const { groupId, date } = route.params;
  const query = useGetRosterQuery({ groupId });

  return (
    <QueryScreen query={query} title={t('rollCall.title')}>
      {roster => <RollCallForm roster={roster} initialDate={parseDateParam(date)} />}
    </QueryScreen>
  );
};

export default RollCallScreen;
