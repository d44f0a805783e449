import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, SectionHeader } from '../../../components';
import BookingRow from '../../bookings/components/BookingRow';
import { useIsParticipant } from '../../clubs/hooks';
import AssignmentRow from '../../drills/components/AssignmentRow';
import UpcomingEntryRow from './UpcomingEntryRow';

/** @param {{home: import('../../../api/generated/types').Home}} props */
const UpcomingList = ({ home: { bookings, entries, assignments } }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const hasLanesTab = useIsParticipant();
  const openEntries = entries.filter(
    ({ assignment }) => !assignment || Date.parse(assignment.end) > Date.now(),
  );
  const isEmpty = bookings.length + openEntries.length + assignments.length === 0;
  const openBookings = () => navigation.navigate('Lanes');

  return (
    <>
      <SectionHeader
        title={t('upcoming.title')}
        isLarge
        actionLabel={t('actions.seeAll')}
        onAction={hasLanesTab && bookings.length > 0 ? openBookings : undefined}
      />
      <ListGroup>
        {bookings.map(booking => (
          <BookingRow key={booking.id} booking={booking} />
        ))}
        {openEntries.map(entry => (
          <UpcomingEntryRow key={entry.id} entry={entry} />
        ))}
        {assignments.map(assignment => (
          <AssignmentRow key={assignment.id} assignment={assignment} />
        ))}
        {isEmpty && (
          <ListRow
            icon="calendar-blank-outline"
            tone="neutral"
            title={t('upcoming.emptyTitle')}
            subtitle={t('upcoming.emptyHint')}
            onPress={() => navigation.navigate('Tournaments')}
          />
        )}
      </ListGroup>
    </>
  );
};

export default UpcomingList;
