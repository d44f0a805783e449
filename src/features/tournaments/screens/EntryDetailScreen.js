import { useTranslation } from 'react-i18next';
import { useGetRegistrationQuery, useGetTournamentQuery } from '../../../api';
import { QueryScreen, Screen, ScrollContent } from '../../../components';
import EntryForm from '../components/entries/EntryForm';
import EntrySummary from '../components/entries/EntrySummary';
import { isActive } from '../status';

const EntryDetailScreen = ({ route }) => {
  const { t } = useTranslation('tournaments');
  const { tournamentId, registrationId } = route.params;
  const tournamentQuery = useGetTournamentQuery({ tournamentId });
  const entryQuery = useGetRegistrationQuery({ registrationId });
  const title = t('entries.detailTitle');

  const renderEntry = (entry, tournament) =>
    isActive(tournament) && entry.status !== 'withdrawn' ? (
      <EntryForm entry={entry} tournament={tournament} />
    ) : (
      <Screen title={title} subtitle={tournament.name}>
        <ScrollContent>
          <EntrySummary entry={entry} />
        </ScrollContent>
      </Screen>
    );

  return (
    <QueryScreen query={tournamentQuery} title={title}>
      {tournament => (
        <QueryScreen query={entryQuery} title={title}>
          {entry => renderEntry(entry, tournament)}
        </QueryScreen>
      )}
    </QueryScreen>
  );
};

export default EntryDetailScreen;
