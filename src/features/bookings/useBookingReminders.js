import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { api, useListBookingRemindersQuery, useListNotificationPreferencesQuery } from '../../api';
import { useServices } from '../../services/ServicesContext';
import useLiveEvent from '../../services/useLiveEvent';
import { useCurrentUser } from '../auth/hooks';
import { syncReminders } from './reminders';

/** Keeps open screens and the phone's reminders in step with the server's bookings. */
const useBookingReminders = () => {
  const dispatch = useDispatch();
  const { language } = useTranslation().i18n;
  const { localNotifications, crashReporter } = useServices();
  const userId = useCurrentUser()?.id;
  const { data: bookings } = useListBookingRemindersQuery();
  const { data: preferences = [] } = useListNotificationPreferencesQuery();
  const isMuted = preferences.some(
    ({ category, isPushEnabled }) => category === 'bookings' && !isPushEnabled,
  );
  const lastSyncRef = useRef(Promise.resolve());

  const refetchBookings = () => dispatch(api.util.invalidateTags(['bookings']));
  useLiveEvent('booking.changed', refetchBookings);
  useLiveEvent('connect', refetchBookings);

  useEffect(() => {
    if (bookings) {
      // Runs in sequence, so that an older list cannot restore a reminder that a newer one removed.
      lastSyncRef.current = lastSyncRef.current
        .then(() => syncReminders(localNotifications, isMuted ? [] : bookings, userId))
        .catch(crashReporter.captureError);
    }
  }, [bookings, isMuted, userId, language, localNotifications, crashReporter]);
};

export default useBookingReminders;
