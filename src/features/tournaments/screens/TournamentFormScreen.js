import { useTranslation } from 'react-i18next';
import { useGetTournamentQuery } from '../../../api';
import { QueryScreen } from '../../../components';
import TournamentForm from '../components/editor/TournamentForm';

const TournamentFormScreen = ({ route }) => {
  const { t } = useTranslation('tournaments');
  const tournamentId = route.params?.tournamentId;
  const tournamentQuery = useGetTournamentQuery({ tournamentId }, { skip: !tournamentId });

  return tournamentId ? (
    <QueryScreen query={tournamentQuery} title={t('editor.editTitle')}>
      {tournament => <TournamentForm tournament={tournament} />}
    </QueryScreen>
  ) : (
    <TournamentForm />
  );
};

export default TournamentFormScreen;
