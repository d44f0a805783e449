import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import useUnblockAction from '../../moderation/useUnblockAction';

/**
 * Takes the composer's place and says why the user cannot write.
 *
 * @param {{thread: import('../../../api/generated/types').ThreadDetail}} props
 */
const RestrictionBanner = ({ thread: { writeRestriction, counterpart, isCounterpartBlocked } }) => {
  const { t } = useTranslation('messaging');
  const unblockAction = useUnblockAction(counterpart);
  return (
    <Banner
      tone="neutral"
      icon="lock-outline"
      message={t(`restrictions.${isCounterpartBlocked ? 'blockedByUser' : writeRestriction}`)}
      actionLabel={unblockAction.title}
      onAction={isCounterpartBlocked && unblockAction.onPress}
    />
  );
};

export default RestrictionBanner;
