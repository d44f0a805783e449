import i18n from '../../i18n';
import { formatDay, formatTime, getToday, toDate } from '../../utils/dates';
import { getFirstName, getPersonName } from '../../utils/people';

export const THREAD_ICONS = {
  direct: 'message-outline',
  group: 'account-group',
  club: 'bullhorn',
  tournament: 'trophy',
};

export const getThreadTitle = ({ name, counterpart, child }) =>
  name ?? [counterpart, child].filter(Boolean).map(getPersonName).join(' & ');

/** @param {import('../../api/generated/types').ThreadDetail} thread */
export const getThreadSubtitle = ({ kind, participantCount }) =>
  kind === 'direct' ? '' : i18n.t(`messaging:subtitles.${kind}`, { count: participantCount });

/** The text of a message, or the name of its attachment when it has none. */
export const getMessageSummary = ({ isDeleted, body, kind }) =>
  isDeleted ? i18n.t('messaging:deleted') : body || i18n.t(`messaging:kinds.${kind}`);

/** @param {import('../../api/generated/types').ThreadSummary} thread */
export const getThreadPreview = ({ lastMessage, counterpart, child }, userId) => {
  if (!lastMessage) {
    return i18n.t('messaging:list.blockedPreview');
  }
  const { sender } = lastMessage;
  const text = getMessageSummary(lastMessage);
  if (sender.id === counterpart?.id && !child) {
    return text;
  }
  const senderName = sender.name ? getFirstName(sender.name) : getPersonName(sender);
  const name = sender.id === userId ? i18n.t('you') : senderName;
  return i18n.t('messaging:list.preview', { name, text });
};

/** The time of a message sent today, and otherwise its day. */
export const formatActivityTime = (sentAt, timezone) => {
  const date = toDate(sentAt, timezone);
  return date === getToday(timezone) ? formatTime(sentAt, timezone) : formatDay(date, timezone);
};
