import i18n from '../../i18n';
import { formatDate, getToday, toDate } from '../../utils/dates';

const formatDeadline = date => formatDate(date, 'weekdayDayMonth');

/**
 * Returns the `{text, icon, tone}` of an assignment: done, overdue or open.
 *
 * @param {import('../../api/generated/types').DrillAssignment} assignment
 */
export const describeAssignment = ({ dueOn, doneAt }, timezone) => {
  if (doneAt) {
    const text = i18n.t('drills:status.done', { date: formatDeadline(toDate(doneAt, timezone)) });
    return { text, icon: 'check', tone: 'success' };
  }
  if (dueOn && dueOn < getToday(timezone)) {
    const text = i18n.t('drills:status.overdue', { date: formatDeadline(dueOn) });
    return { text, icon: 'clock-alert-outline', tone: 'danger' };
  }
  const text = dueOn
    ? i18n.t('drills:status.due', { date: formatDeadline(dueOn) })
    : i18n.t('drills:status.noDueDate');
  return { text, icon: 'school', tone: 'accent' };
};
