import { useTranslation } from 'react-i18next';
import { useUnblockPersonMutation } from '../../api';
import { useAction } from '../../components';

/** Returns the `ActionSheet` action that unblocks `person`, who may be null while it is unused. */
const useUnblockAction = person => {
  const { t } = useTranslation('moderation');
  const [unblockPerson] = useUnblockPersonMutation();
  const [onPress] = useAction(() => unblockPerson({ userId: person.id }).unwrap(), {
    successMessage: t('blocked.unblockSuccess'),
  });
  return { icon: 'account-check-outline', title: t('blocked.unblock'), onPress };
};

export default useUnblockAction;
