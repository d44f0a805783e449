import { useTranslation } from 'react-i18next';
import { useGetScoreSheetQuery } from '../../../api';
import { EmptyState, QueryScreen, Screen } from '../../../components';
import ResultForm from '../components/ResultForm';

const ResultFormScreen = ({ route }) => {
  const { tournamentId, userId } = route.params;
  const { t } = useTranslation('scoring');
  const query = useGetScoreSheetQuery({ tournamentId });
  const athlete = query.currentData?.athletes.find(other => other.userId === userId);

  return (
    <QueryScreen query={query} title={t('result.title')}>
      {({ tournament }) =>
        athlete ? (
          <ResultForm tournament={tournament} athlete={athlete} />
        ) : (
          <Screen title={t('result.title')}>
            <EmptyState icon="account-off" title={t('errors.athlete_not_entered')} />
          </Screen>
        )
      }
    </QueryScreen>
  );
};

export default ResultFormScreen;
