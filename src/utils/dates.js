// A "date" is a `YYYY-MM-DD` string and never passes through a time zone. An "instant" is an ISO
// 8601 string or a timestamp. Without `timezone`, the device's zone applies.
import moment from 'moment-timezone';
import i18n from '../i18n';

export const DATE_FORMAT = 'YYYY-MM-DD';
export const CLOCK_TIME_FORMAT = 'HH:mm';

const toZonedMoment = (instant, timezone) =>
  timezone ? moment(instant).tz(timezone) : moment(instant);

export const toDate = (instant, timezone) => toZonedMoment(instant, timezone).format(DATE_FORMAT);

export const toClockTime = (instant, timezone) =>
  toZonedMoment(instant, timezone).format(CLOCK_TIME_FORMAT);

export const toInstant = (date, clockTime, timezone) =>
  moment.tz(`${date}T${clockTime}`, timezone).toISOString();

export const getToday = timezone => toDate(Date.now(), timezone);

/** `unit` is a moment unit such as `days`, `months` or `years`. */
export const addToDate = (date, amount, unit = 'days') =>
  moment.utc(date).add(amount, unit).format(DATE_FORMAT);

export const listDates = (firstDate, count) =>
  Array.from({ length: count }, (_, index) => addToDate(firstDate, index));

/** `style` is a key of `dateFormats` in the common translations. */
export const formatDate = (date, style = 'medium') =>
  moment.utc(date).format(i18n.t(`dateFormats.${style}`));

/** "Today", "Tomorrow", "Yesterday" or "Tue 12 Jan"; another year shows the full date. */
export const formatDay = (date, timezone) => {
  const today = moment.utc(getToday(timezone));
  const relativeDay = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' }[
    moment.utc(date).diff(today, 'days')
  ];
  if (relativeDay) {
    return i18n.t(`days.${relativeDay}`);
  }
  return formatDate(date, today.isSame(moment.utc(date), 'year') ? 'weekdayDayMonth' : 'medium');
};

/** "Sat 6 Mar", "16–17 Jan" or "31 Jan – 1 Feb"; another year is named. */
export const formatDateRange = (startDate, endDate) => {
  const isCurrentYear = moment.utc(endDate).year() === moment().year();
  if (startDate === endDate) {
    return formatDate(startDate, isCurrentYear ? 'weekdayDayMonth' : 'medium');
  }
  const endText = formatDate(endDate, isCurrentYear ? 'dayMonth' : 'dayMonthYear');
  return moment.utc(startDate).isSame(moment.utc(endDate), 'month')
    ? `${formatDate(startDate, 'rangeStartDay')}–${endText}`
    : `${formatDate(startDate, 'dayMonth')} – ${endText}`;
};

/** `weekday` is 1 for Monday to 7 for Sunday. */
export const formatWeekday = (weekday, style = 'weekdayLong') =>
  formatDate(moment().isoWeekday(weekday).format(DATE_FORMAT), style);

export const formatClockTime = clockTime => moment.utc(clockTime, CLOCK_TIME_FORMAT).format('LT');

export const formatTime = (instant, timezone) => toZonedMoment(instant, timezone).format('LT');

/** "Today, 18:00" */
export const formatDateTime = (instant, timezone) =>
  `${formatDay(toDate(instant, timezone), timezone)}, ${formatTime(instant, timezone)}`;

/** "18:00–19:00" */
export const formatTimeRange = (start, end, timezone) =>
  `${formatTime(start, timezone)}–${formatTime(end, timezone)}`;

/** "Today, 18:00–19:00" */
export const formatPeriod = (start, end, timezone) =>
  `${formatDateTime(start, timezone)}–${formatTime(end, timezone)}`;

/** "5 minutes ago" or "in 2 days" */
export const formatRelativeTime = instant => moment(instant).fromNow();
