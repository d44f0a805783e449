import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGetNotificationSummaryQuery } from '../../../api';
import { IconButton } from '../../../components';

/** The bell with the unread count, which `usePushNotifications` keeps current. */
const NotificationButton = () => {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const { data: summary } = useGetNotificationSummaryQuery();
  return (
    <IconButton
      icon="bell-outline"
      label={t('title')}
      count={summary?.unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
};

export default NotificationButton;
