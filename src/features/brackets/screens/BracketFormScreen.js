import { useTranslation } from 'react-i18next';
import { useGetTournamentQuery } from '../../../api';
import { EmptyState, QueryScreen, Screen } from '../../../components';
import useStandings from '../../results/useStandings';
import BracketForm from '../components/BracketForm';
import { listCandidates, MIN_QUALIFIER_COUNT } from '../seeds';

const BracketFormScreen = ({ route }) => {
  const { tournamentId } = route.params;
  const { t } = useTranslation('brackets');
  const tournamentQuery = useGetTournamentQuery({ tournamentId });
  const { query: standingsQuery, rows } = useStandings(tournamentId);
  const title = t('generate');

  const renderForm = tournament =>
    listCandidates(rows).length >= MIN_QUALIFIER_COUNT ? (
      <BracketForm tournament={tournament} rows={rows} />
    ) : (
      <Screen title={title} subtitle={tournament.name}>
        <EmptyState
          icon="tournament"
          title={t('form.tooFewAthletes')}
          message={t('errors.not_enough_qualifiers')}
        />
      </Screen>
    );

  return (
    <QueryScreen query={tournamentQuery} title={title}>
      {tournament => (
        <QueryScreen query={standingsQuery} title={title}>
          {() => renderForm(tournament)}
        </QueryScreen>
      )}
    </QueryScreen>
  );
};

export default BracketFormScreen;
