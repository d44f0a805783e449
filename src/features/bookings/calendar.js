import moment from 'moment-timezone';
import { addToDate, DATE_FORMAT, listDates } from '../../utils/dates';

const STRIP_DAY_COUNT = 31;
const DAYS_PER_WEEK = 7;

/** The dates of the strip: a month from `firstDate`, or around `date` if that lies outside it. */
export const listStripDates = (date, firstDate, lastDate) => {
  const defaultDates = listDates(firstDate, STRIP_DAY_COUNT);
  const dates = defaultDates.includes(date)
    ? defaultDates
    : listDates(addToDate(date, -DAYS_PER_WEEK), STRIP_DAY_COUNT);
  return lastDate ? dates.filter(stripDate => stripDate <= lastDate) : dates;
};

/** Route parameters can come from a link, so they may hold any text. */
export const parseDateParam = text =>
  moment.utc(text, DATE_FORMAT, true).isValid() ? text : undefined;

/** The first bookable date after `date` on which the range opens, if there is one. */
export const findNextOpenDate = (date, { openWeekdays, lastBookableDate }) =>
  listDates(addToDate(date, 1), DAYS_PER_WEEK).find(
    nextDate =>
      nextDate <= lastBookableDate && openWeekdays.includes(moment.utc(nextDate).isoWeekday()),
  );
