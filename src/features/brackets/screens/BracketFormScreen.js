import { useTranslation } from 'react-i18next';
import { useGetTournamentQuery } from '../../../api';
import { EmptyState, QueryView, Screen } from '../../../components';
import useStandings from '../../results/useStandings';
import BracketForm from '../components/BracketForm';
import { listCandidates, MIN_QUALIFIER_COUNT } from '../seeds';

const BracketFormScreen = ({ route }) => {
  const { tournamentId } = route.params;
  const { t } = useTranslation('brackets');
  const tournamentQuery = useGetTournamentQuery({ tournamentId });
  const { query: standingsQuery, rows } = useStandings(tournamentId);
  const tournament = tournamentQuery.currentData;

  if (tournament && listCandidates(rows).length >= MIN_QUALIFIER_COUNT) {
    return <BracketForm tournament={tournament} rows={rows} />;
  }
  return (
    <Screen title={t('generate')} subtitle={tournament?.name}>
      <QueryView query={tournament ? standingsQuery : tournamentQuery}>
        {() => (
          <EmptyState
            icon="tournament"
            title={t('form.tooFewAthletes')}
            message={t('errors.not_enough_qualifiers')}
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default BracketFormScreen;
