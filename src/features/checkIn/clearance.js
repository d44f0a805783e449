// A `clearance` is a `Clearance` of the API: what a person shoots today and what they lack.
import i18n from '../../i18n';
import { formatDateTime, formatTime, formatTimeRange, getToday, toDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

/** The `{label, tone, icon}` of the person's status. */
export const describeStatus = ({ checkedInAt, reasons, duePayments }, timezone) => {
  if (checkedInAt) {
    const label = i18n.t('checkIn:status.checkedIn', { time: formatTime(checkedInAt, timezone) });
    return { label, tone: 'info', icon: 'account-check' };
  }
  if (reasons.length > 0) {
    return { label: i18n.t('checkIn:status.notCleared'), tone: 'danger', icon: 'alert-circle' };
  }
  if (duePayments.length > 0) {
    return { label: i18n.t('checkIn:status.paymentDue'), tone: 'warning', icon: 'cash-clock' };
  }
  return { label: i18n.t('checkIn:status.cleared'), tone: 'success', icon: 'check-circle' };
};

const formatStart = (start, timezone) =>
  toDate(start, timezone) === getToday(timezone)
    ? formatTime(start, timezone)
    : formatDateTime(start, timezone);

const describeAssignment = ({ relayNumber, start, laneName }, timezone) =>
  joinDetails(
    i18n.t('tournaments:relay', { number: relayNumber }),
    formatStart(start, timezone),
    laneName,
  );

/** Today's entries and bookings as `{key, icon, title, detail, screen, params}`. */
export const listActivities = ({ entries, bookings }, timezone) => [
  ...entries.map(({ tournamentId, tournamentName, assignment }) => ({
    key: tournamentId,
    icon: 'trophy',
    title: tournamentName,
    detail: assignment && describeAssignment(assignment, timezone),
    screen: 'TournamentDetail',
    params: { tournamentId },
  })),
  ...bookings.map(({ id, laneName, start, end }) => ({
    key: id,
    icon: 'calendar-check',
    title: laneName,
    detail: formatTimeRange(start, end, timezone),
    screen: 'BookingDetail',
    params: { bookingId: id },
  })),
];
