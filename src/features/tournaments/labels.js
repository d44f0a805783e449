import i18n from '../../i18n';
import { formatDate, formatTime, toDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';

const MINUTE_MS = 60_000;
const NUMBERED_LANE_NAME = /^(?:\S+ )?(\S{1,3})$/;

export const formatFee = (feeCents, club) =>
  feeCents > 0 ? formatMoney(feeCents, club, { isShort: true }) : i18n.t('freeOfCharge');

/** "9 places left", "Full" or "Full · 3 waiting" */
export const formatVacancies = ({ vacancyCount, waitlistCount }) => {
  if (vacancyCount > 0) {
    return i18n.t('tournaments:vacancies', { count: vacancyCount });
  }
  return waitlistCount > 0
    ? i18n.t('tournaments:fullWithWaitlist', { waitlistCount })
    : i18n.t('tournaments:full');
};

/** "31 h" or "12 min", rounded down so that nobody relies on time that they do not have. */
export const formatRemainingTime = (deadline, now) => {
  const minutes = Math.max(0, Math.floor((Date.parse(deadline) - now) / MINUTE_MS));
  return minutes < 60
    ? i18n.t('tournaments:minutes', { minutes })
    : i18n.t('tournaments:hours', { hours: Math.floor(minutes / 60) });
};

/** "Sun 10 Jan, 09:47". Unlike "Tomorrow, 09:47", it reads correctly within a sentence. */
export const formatDeadline = (instant, timezone) =>
  `${formatDate(toDate(instant, timezone), 'weekdayDayMonth')}, ${formatTime(instant, timezone)}`;

export const formatStartNumber = ({ startNumber }) =>
  startNumber && i18n.t('tournaments:entry.bib', { startNumber });

/** "7" for "Lane 7", or null if the name has no short form. */
export const getLaneNumber = laneName => NUMBERED_LANE_NAME.exec(laneName)?.[1] ?? null;
