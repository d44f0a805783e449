import i18n from '../../i18n';
import { formatTimeRange } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

const REMINDER_LEAD_MS = 60 * 60 * 1000;
const ID_PREFIX = 'booking-reminder:';

const getReminderTime = booking => Date.parse(booking.start) - REMINDER_LEAD_MS;

const buildNotification = (booking, userId) => ({
  id: ID_PREFIX + booking.id,
  title: i18n.t('bookings:reminder.title', { laneName: booking.laneName }),
  body: joinDetails(
    booking.user.id !== userId && booking.user.name,
    formatTimeRange(booking.start, booking.end, booking.timezone),
    booking.clubName,
  ),
  data: { link: `bookings/${booking.id}`, clubId: booking.clubId },
});

/**
 * Makes the scheduled reminders match `bookings`. Scheduling an id again replaces its notification.
 *
 * @param {import('../../api/generated/types').BookingReminder[]} bookings
 */
export const syncReminders = async (localNotifications, bookings, userId) => {
  const expectedIds = bookings.map(booking => ID_PREFIX + booking.id);
  const obsoleteIds = (await localNotifications.listScheduledIds()).filter(
    id => id.startsWith(ID_PREFIX) && !expectedIds.includes(id),
  );
  const pendingBookings = bookings.filter(booking => getReminderTime(booking) > Date.now());

  await Promise.all([
    ...obsoleteIds.map(id => localNotifications.cancelNotification(id)),
    ...pendingBookings.map(booking =>
      localNotifications.scheduleNotification(
        buildNotification(booking, userId),
        getReminderTime(booking),
      ),
    ),
  ]);
};
