import { useListOwnMembershipsQuery } from '../api';
import useBookingReminders from '../features/bookings/useBookingReminders';
import { useDisciplines } from '../features/disciplines/hooks';
import useThreadEvents from '../features/messaging/useThreadEvents';
import usePushNotifications from '../features/notifications/usePushNotifications';
import useAccountLocaleSync from '../features/settings/useAccountLocaleSync';
import useTrainingPrefetch from '../features/training/useTrainingPrefetch';
import useLiveEvent from '../services/useLiveEvent';

/** The background work of a signed-in session. It renders nothing. */
const SessionEffects = () => {
  const membershipsQuery = useListOwnMembershipsQuery();
  useLiveEvent('membership.changed', () => membershipsQuery.refetch());
  useDisciplines();
  useAccountLocaleSync();
  usePushNotifications();
  useBookingReminders();
  useThreadEvents();
  useTrainingPrefetch();
  return null;
};

export default SessionEffects;
