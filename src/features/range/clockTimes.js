// The API writes the end of the day as 24:00, which time pickers show as 00:00.
import i18n from '../../i18n';
import { formatClockTime } from '../../utils/dates';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const START_OF_DAY = '00:00';
export const END_OF_DAY = '24:00';
const MINUTES_PER_DAY = 24 * 60;

export const toPickerTime = endTime => (endTime === END_OF_DAY ? START_OF_DAY : endTime);

export const toEndTime = pickerTime => (pickerTime === START_OF_DAY ? END_OF_DAY : pickerTime);

/** 12:00 is 0.5. */
export const toDayFraction = clockTime => {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return (hours * 60 + minutes) / MINUTES_PER_DAY;
};

export const formatClockRange = (startTime, endTime) =>
  startTime === START_OF_DAY && endTime === END_OF_DAY
    ? i18n.t('range:allDay')
    : `${formatClockTime(startTime)}–${formatClockTime(endTime)}`;
