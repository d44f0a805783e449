import { useTranslation } from 'react-i18next';
import { EmptyState, ScrollContent } from '../../../components';

const SuspensionNotice = () => {
  const { t } = useTranslation('home');
  return (
    <ScrollContent>
      <EmptyState
        icon="account-lock"
        title={t('profile:membership.suspended')}
        message={t('suspendedMessage')}
      />
    </ScrollContent>
  );
};

export default SuspensionNotice;
