import i18n from '../../i18n';
import { addToDate, formatDate } from '../../utils/dates';

const EXPIRY_WARNING_DAYS = 30;

/**
 * Lists the `{label, tone}` of what is notable about a membership, the most urgent first.
 * @param {import('../../api/generated/types').MemberStanding} standing
 */
export const listStandingBadges = ({ status, expiresOn, hasLogin, isInvited }, today) => {
  const t = i18n.getFixedT(null, 'members');
  const badges = [];
  if (status !== 'active') {
    badges.push({ label: t(`status.${status}`), tone: status === 'guest' ? 'info' : 'danger' });
  }
  if (expiresOn && expiresOn < today) {
    badges.push({ label: t('standing.expired'), tone: 'danger' });
  } else if (expiresOn && expiresOn <= addToDate(today, EXPIRY_WARNING_DAYS)) {
    const date = formatDate(expiresOn, 'dayMonth');
    badges.push({ label: t('standing.expiring', { date }), tone: 'warning' });
  }
  if (!hasLogin) {
    badges.push(
      isInvited
        ? { label: t('standing.invited'), tone: 'info' }
        : { label: t('standing.noLogin'), tone: 'neutral' },
    );
  }
  return badges;
};
