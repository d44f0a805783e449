import { useTranslation } from 'react-i18next';
import { useGetTournamentQuery } from '../../../api';
import { QueryScreen } from '../../../components';
import LateEntryForm from '../components/entries/LateEntryForm';

const LateEntryScreen = ({ route }) => {
  const { t } = useTranslation('tournaments');
  const tournamentQuery = useGetTournamentQuery({ tournamentId: route.params.tournamentId });

  return (
    <QueryScreen query={tournamentQuery} title={t('lateEntry.title')}>
      {tournament => <LateEntryForm tournament={tournament} />}
    </QueryScreen>
  );
};

export default LateEntryScreen;
