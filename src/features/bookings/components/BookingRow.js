import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../components';
import { formatPeriod } from '../../../utils/dates';
import { getFirstName, getPersonName } from '../../../utils/people';
import { joinDetails } from '../../../utils/text';
import { useCurrentUser } from '../../auth/hooks';
import { useCurrentClub } from '../../clubs/hooks';
import { formatLane } from '../distances';
import BookingStatusBadge from './BookingStatusBadge';

const ICON_BY_STATUS = {
  held: 'calendar-clock',
  confirmed: 'calendar-check',
  cancelled: 'calendar-remove',
  noshow: 'calendar-alert',
};

/** @param {{booking: import('../../../api/generated/types').Booking}} props */
const BookingRow = ({ booking }) => {
  const navigation = useNavigation();
  const { timezone } = useCurrentClub();
  const isOwn = useCurrentUser().id === booking.user.id;
  return (
    <ListRow
      icon={ICON_BY_STATUS[booking.status]}
      tone={booking.status === 'cancelled' ? 'neutral' : 'accent'}
      title={formatLane(booking.lane)}
      subtitle={joinDetails(
        !isOwn && getFirstName(getPersonName(booking.user)),
        formatPeriod(booking.start, booking.end, timezone),
      )}
      trailing={<BookingStatusBadge booking={booking} />}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    />
  );
};

export default BookingRow;
