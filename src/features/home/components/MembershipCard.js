import { useTranslation } from 'react-i18next';
import { GoldCard } from '../../../components';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { useCurrentUser } from '../../auth/hooks';
import { useMembership } from '../../clubs/hooks';

const MembershipCard = () => {
  const { t } = useTranslation('home');
  const { name } = useCurrentUser();
  const { status, memberSince, expiresOn } = useMembership();
  return (
    <GoldCard
      label={status === 'guest' ? t('club.guest') : t('club.member')}
      title={name}
      subtitle={joinDetails(
        t('club.since', { month: formatDate(memberSince, 'monthYear') }),
        expiresOn && t('club.until', { date: formatDate(expiresOn) }),
      )}
    />
  );
};

export default MembershipCard;
