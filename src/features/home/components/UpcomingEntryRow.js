import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { formatDateTime, formatDay } from '../../../utils/dates';
import { getFirstName, getPersonName } from '../../../utils/people';
import { joinDetails } from '../../../utils/text';
import { useCurrentUser } from '../../auth/hooks';
import { useCurrentClub } from '../../clubs/hooks';
import EntryBadge from '../../tournaments/components/EntryBadge';

/** @param {{entry: import('../../../api/generated/types').UpcomingEntry}} props */
const UpcomingEntryRow = ({ entry }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { timezone } = useCurrentClub();
  const { assignment, startDate, tournamentId, user } = entry;
  const isOwn = useCurrentUser().id === user.id;

  return (
    <ListRow
      icon="trophy"
      title={entry.tournamentName}
      subtitle={joinDetails(
        !isOwn && getFirstName(getPersonName(user)),
        assignment ? formatDateTime(assignment.start, timezone) : formatDay(startDate, timezone),
        assignment &&
          t('upcoming.relay', { relay: assignment.relayNumber, lane: assignment.laneName }),
      )}
      trailing={<EntryBadge entry={entry} />}
      onPress={() => navigation.navigate('TournamentDetail', { tournamentId })}
    />
  );
};

export default UpcomingEntryRow;
