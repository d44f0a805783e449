import { useTranslation } from 'react-i18next';
import { useGetDrillQuery } from '../../../api';
import { QueryView, Screen } from '../../../components';
import DrillForm from '../components/DrillForm';

const DrillFormScreen = ({ route }) => {
  const { t } = useTranslation('drills');
  const drillId = route.params?.drillId;
  const query = useGetDrillQuery({ drillId }, { skip: !drillId });

  return drillId && !query.currentData ? (
    <Screen title={t('form.editTitle')}>
      <QueryView query={query} />
    </Screen>
  ) : (
    <DrillForm drill={query.currentData?.drill} />
  );
};

export default DrillFormScreen;
