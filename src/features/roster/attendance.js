import { formatPercent } from '../../utils/numbers';

export const STATUS_APPEARANCES = {
  present: { icon: 'check', tone: 'success' },
  absent: { icon: 'close', tone: 'danger' },
  excused: { icon: 'email-outline', tone: 'info' },
};

export const ATTENDANCE_STATUSES = Object.keys(STATUS_APPEARANCES);

export const formatRate = rate => (rate === null ? '–' : formatPercent(rate));

/** Maps user ids to their status on `date`. Of two `rollCalls` of that date, the later one wins. */
export const collectStatuses = (rollCalls, date) =>
  Object.fromEntries(
    rollCalls
      .filter(rollCall => rollCall?.date === date)
      .flatMap(rollCall => rollCall.records)
      .map(({ userId, status }) => [userId, status]),
  );

export const countStatus = (statusesByUserId, status) =>
  Object.values(statusesByUserId).filter(value => value === status).length;

/** The counts of each date of `rollCalls`, newest first, as the server lists them. */
export const summarizeRollCalls = rollCalls => {
  const dates = [...new Set(rollCalls.filter(Boolean).map(({ date }) => date))].sort().reverse();
  return dates.map(date => {
    const statuses = collectStatuses(rollCalls, date);
    return {
      date,
      presentCount: countStatus(statuses, 'present'),
      absentCount: countStatus(statuses, 'absent'),
      excusedCount: countStatus(statuses, 'excused'),
    };
  });
};

/**
 * Adds queued roll calls to the server's history, as rows without an `attendanceRate`. A queued
 * roll call lists only changes, so an earlier date than `latestRollCall` keeps the server's counts.
 */
export const mergeHistory = (history, latestRollCall, queuedRollCalls) => {
  const queuedRows = summarizeRollCalls([latestRollCall, ...queuedRollCalls])
    .filter(row => queuedRollCalls.some(({ date }) => date === row.date))
    .map(row => {
      const serverRow =
        row.date !== latestRollCall?.date && history.find(({ date }) => date === row.date);
      return { ...(serverRow || row), attendanceRate: undefined };
    });
  const rows = [...history, ...queuedRows];
  return [...new Map(rows.map(row => [row.date, row])).values()].sort(
    (first, second) => Date.parse(second.date) - Date.parse(first.date),
  );
};
