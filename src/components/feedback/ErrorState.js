import { useTranslation } from 'react-i18next';
import { getErrorMessage, isConnectionError } from '../../api/errors';
import EmptyState from './EmptyState';

const ErrorState = ({ error, onRetry }) => {
  const { t } = useTranslation();
  const isOffline = isConnectionError(error);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-outline'}
      title={isOffline ? t('states.offlineTitle') : t('states.errorTitle')}
      message={getErrorMessage(error)}
      actionLabel={t('actions.retry')}
      actionIcon="refresh"
      onAction={() => onRetry()}
    />
  );
};

export default ErrorState;
