import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { formatDate, getToday } from '../../../utils/dates';
import { useCurrentClub, useHasRole } from '../../clubs/hooks';
import { isExpiringSoon } from '../documents';

/**
 * Explains why a member-only lane is or will be closed to the person.
 *
 * @param {{membership: import('../../../api/generated/types').HolderMembership}} props
 */
const MembershipBanner = ({ membership: { id: membershipId, status, expiresOn } }) => {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const isOrganizer = useHasRole('organizer');
  const today = getToday(useCurrentClub().timezone);

  if (status === 'active' && !isExpiringSoon(expiresOn, today)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={
        status === 'active'
          ? t('membership.expiry', { date: formatDate(expiresOn) })
          : t('membership.inactive')
      }
      actionLabel={t('actions.edit')}
      onAction={isOrganizer && (() => navigation.navigate('MemberDetail', { membershipId }))}
    />
  );
};

export default MembershipBanner;
