import { useTranslation } from 'react-i18next';
import { useGetScoreSheetQuery } from '../../../api';
import { EmptyState, QueryView, Screen } from '../../../components';
import ResultForm from '../components/ResultForm';

const ResultFormScreen = ({ route }) => {
  const { tournamentId, userId } = route.params;
  const { t } = useTranslation('scoring');
  const query = useGetScoreSheetQuery({ tournamentId });
  const athlete = query.currentData?.athletes.find(other => other.userId === userId);

  if (athlete) {
    return <ResultForm tournament={query.currentData.tournament} athlete={athlete} />;
  }
  return (
    <Screen title={t('result.title')}>
      <QueryView query={query}>
        {() => <EmptyState icon="account-off" title={t('errors.athlete_not_entered')} />}
      </QueryView>
    </Screen>
  );
};

export default ResultFormScreen;
