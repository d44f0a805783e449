import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';
import { getPersonName } from '../../../utils/people';
import PracticeList from '../components/PracticeList';
import { usePracticeTrend } from '../hooks';

const PracticeListScreen = ({ route }) => {
  const { t } = useTranslation('practice');
  const { userId } = route.params;
  const { athlete } = usePracticeTrend(userId);
  return (
    <Screen title={t('title')} subtitle={athlete && getPersonName(athlete)}>
      <PracticeList userId={userId} />
    </Screen>
  );
};

export default PracticeListScreen;
