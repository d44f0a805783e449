import { useTranslation } from 'react-i18next';
import { useBlockPersonMutation } from '../../api';
import { useAction } from '../../components';
import { getPersonName } from '../../utils/people';

/** Returns the `ActionSheet` action that blocks `person`, who may be null while it is unused. */
const useBlockAction = person => {
  const { t } = useTranslation('moderation');
  const [blockPerson] = useBlockPersonMutation();
  const title = t('blocked.blockPerson', { name: person && getPersonName(person) });
  const [onPress] = useAction(() => blockPerson({ userId: person.id }).unwrap(), {
    confirmation: {
      title,
      message: t('blocked.explanation'),
      confirmLabel: t('blocked.block'),
      isDestructive: true,
    },
    successMessage: t('blocked.blockSuccess'),
  });
  return { icon: 'account-cancel-outline', tone: 'danger', title, onPress };
};

export default useBlockAction;
