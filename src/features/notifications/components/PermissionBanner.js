import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { Banner, useAction } from '../../../components';
import { useServices } from '../../../services/ServicesContext';

/** Shown while the phone does not allow notifications. */
const PermissionBanner = () => {
  const { t } = useTranslation('notifications');
  const { crashReporter, permissions } = useServices();
  const [hasPermission, setHasPermission] = useState(true);

  useEffect(() => {
    const checkPermission = () =>
      permissions.hasNotificationPermission().then(setHasPermission, crashReporter.captureError);
    checkPermission();
    const subscription = AppState.addEventListener('change', checkPermission);
    return () => subscription.remove();
  }, [crashReporter, permissions]);

  const [requestPermission] = useAction(async () => {
    if (await permissions.requestNotificationPermission()) {
      setHasPermission(true);
    } else {
      // After a refusal the system no longer shows its prompt.
      await permissions.openSystemSettings();
    }
  });

  if (hasPermission) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message={t('permission.message')}
      actionLabel={t('permission.action')}
      onAction={requestPermission}
    />
  );
};

export default PermissionBanner;
