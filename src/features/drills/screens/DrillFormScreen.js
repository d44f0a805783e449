import { useTranslation } from 'react-i18next';
import { useGetDrillQuery } from '../../../api';
import { QueryScreen } from '../../../components';
import DrillForm from '../components/DrillForm';

const DrillFormScreen = ({ route }) => {
  const { t } = useTranslation('drills');
  const drillId = route.params?.drillId;
  const query = useGetDrillQuery({ drillId }, { skip: !drillId });

  return drillId ? (
    <QueryScreen query={query} title={t('form.editTitle')}>
      {({ drill }) => <DrillForm drill={drill} />}
    </QueryScreen>
  ) : (
    <DrillForm />
  );
};

export default DrillFormScreen;
