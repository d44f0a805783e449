import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Sheet } from '../../../components';
import { formatPeriod } from '../../../utils/dates';
import { getPersonName } from '../../../utils/people';
import NoShowRow from '../../bookings/components/NoShowRow';
import { formatLane } from '../../bookings/distances';
import { useCurrentClub } from '../../clubs/hooks';

/** @param {{entry: import('../../../api/generated/types').RangeDayEntry}} props */
const DayBookingSheet = ({ lane, entry, onClose }) => {
  const { t } = useTranslation('range');
  const navigation = useNavigation();
  const { timezone } = useCurrentClub();

  const openBooking = () => {
    onClose();
    navigation.navigate('BookingDetail', { bookingId: entry.ownerId });
  };

  return (
    <Sheet title={getPersonName({ name: entry.title })} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="calendar-check"
          title={formatLane(lane)}
          subtitle={formatPeriod(entry.start, entry.end, timezone)}
          accessibilityHint={t('day.openBooking')}
          onPress={openBooking}
        />
        <NoShowRow
          bookingId={entry.ownerId}
          status={entry.bookingStatus}
          start={entry.start}
          onSettled={onClose}
        />
      </ListGroup>
    </Sheet>
  );
};

export default DayBookingSheet;
