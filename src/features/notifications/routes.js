import NotificationSettingsScreen from './screens/NotificationSettingsScreen';
import NotificationsScreen from './screens/NotificationsScreen';

export default {
  account: {
    Notifications: { screen: NotificationsScreen, linking: 'notifications' },
    NotificationSettings: { screen: NotificationSettingsScreen, linking: 'settings/notifications' },
  },
};
