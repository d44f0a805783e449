import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { useCreateBookingMutation } from '../../api';
import { useAction, useToast } from '../../components';

/**
 * Returns `[submitBooking(selection), isSubmitting]`. A refusal shows its message and, like any
 * write, refetches the grid.
 */
const useSubmitBooking = athleteId => {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const showToast = useToast();
  const [createBooking] = useCreateBookingMutation();
  const bookingIdsRef = useRef({});

  return useAction(async ({ laneId, startMs, endMs }) => {
    const start = new Date(startMs).toISOString();
    const end = new Date(endMs).toISOString();
    // A retry of the same selection reuses its id, so it cannot book twice.
    const selectionKey = [laneId, start, end].join();
    bookingIdsRef.current[selectionKey] ??= generateUuid();

    const booking = await createBooking({
      body: { id: bookingIdsRef.current[selectionKey], laneId, userId: athleteId, start, end },
    }).unwrap();
    if (booking.status === 'confirmed') {
      showToast(t('book.confirmed'));
      navigation.replace('BookingDetail', { bookingId: booking.id });
    } else {
      navigation.replace('Checkout', { purpose: 'booking', referenceId: booking.id });
    }
  });
};

export default useSubmitBooking;
