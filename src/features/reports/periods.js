import { addToDate } from '../../utils/dates';

export const PERIOD_KEYS = [
  'last30Days',
  'last90Days',
  'last12Months',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
];

/** Returns `{key, startDate, endDate}`; both dates are inclusive. */
export const buildPeriod = (key, today) => {
  const monthStart = `${today.slice(0, 7)}-01`;
  const yearStart = `${today.slice(0, 4)}-01-01`;
  const [startDate, endDate] = {
    last30Days: [addToDate(today, -29), today],
    last90Days: [addToDate(today, -89), today],
    last12Months: [addToDate(monthStart, -11, 'months'), today],
    thisMonth: [monthStart, today],
    lastMonth: [addToDate(monthStart, -1, 'months'), addToDate(monthStart, -1)],
    thisYear: [yearStart, today],
    lastYear: [addToDate(yearStart, -1, 'years'), addToDate(yearStart, -1)],
  }[key];
  return { key, startDate, endDate };
};
