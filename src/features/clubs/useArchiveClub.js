import { useTranslation } from 'react-i18next';
import { useArchiveClubMutation } from '../../api';
import { useAction } from '../../components';

/** Returns `[confirmArchive, isArchiving]`. */
const useArchiveClub = (club, onArchived) => {
  const { t } = useTranslation('clubs');
  const [archiveClub] = useArchiveClubMutation();
  return useAction(
    async () => {
      await archiveClub({ clubId: club.id }).unwrap();
      onArchived?.();
    },
    {
      confirmation: {
        title: t('settings.archiveTitle', { name: club.name }),
        message: t('settings.archiveMessage'),
        confirmLabel: t('settings.archive'),
        isDestructive: true,
      },
      successMessage: t('settings.archived'),
    },
  );
};

export default useArchiveClub;
