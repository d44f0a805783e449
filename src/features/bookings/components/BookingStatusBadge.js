import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';
import PaymentBadge from '../../payments/components/PaymentBadge';

const TONE_BY_STATE = {
  held: 'warning',
  confirmed: 'success',
  completed: 'neutral',
  cancelled: 'neutral',
  noshow: 'danger',
};

/** @param {{booking: import('../../../api/generated/types').Booking}} props */
const BookingStatusBadge = ({ booking, hasAmountDue = true }) => {
  const { t } = useTranslation('bookings');
  const isConfirmed = booking.status === 'confirmed';
  if (hasAmountDue && isConfirmed && booking.payment?.status === 'approved') {
    return <PaymentBadge payment={booking.payment} />;
  }
  const state = isConfirmed && Date.parse(booking.end) <= Date.now() ? 'completed' : booking.status;
  return <Badge label={t(`status.${state}`)} tone={TONE_BY_STATE[state]} />;
};

export default BookingStatusBadge;
