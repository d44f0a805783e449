import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, ListRow } from '../../../components';
import { formatRelativeTime } from '../../../utils/dates';
import { getPersonName } from '../../../utils/people';
import useNow from '../../../utils/useNow';
import BookingHero from './BookingHero';
import BookingStatusBadge from './BookingStatusBadge';

const CLOCK_INTERVAL_MS = 60_000;

/** @param {{booking: import('../../../api/generated/types').Booking}} props */
const NextBookingCard = ({ booking }) => {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const hasStarted = useNow(CLOCK_INTERVAL_MS) >= Date.parse(booking.start);
  return (
    <Card isFlush onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}>
      <BookingHero booking={booking} />
      <ListRow
        leading={<Avatar person={booking.user} />}
        title={getPersonName(booking.user)}
        subtitle={
          hasStarted
            ? t('list.inProgress')
            : t('list.starts', { relativeTime: formatRelativeTime(booking.start) })
        }
        trailing={<BookingStatusBadge booking={booking} />}
      />
    </Card>
  );
};

export default NextBookingCard;
