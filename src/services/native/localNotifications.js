import notifee, { AndroidImportance, EventType, TriggerType } from '@notifee/react-native';
import i18n from '../../i18n';

const pressListeners = new Set();

const handleEvent = async ({ type, detail }) => {
  if (type === EventType.PRESS) {
    pressListeners.forEach(listener => listener(detail.notification.data));
  }
};

notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);

const buildNotification = async ({ id, title, body, data }) => {
  const channelId = await notifee.createChannel({
    id: 'club',
    name: i18n.t('notificationChannel'),
    importance: AndroidImportance.HIGH,
  });
  return {
    id,
    title,
    body,
    data,
    android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
  };
};

/** A notification is `{id, title, body, data}`; the values of `data` are strings. */
export default {
  async showNotification(notification) {
    await notifee.displayNotification(await buildNotification(notification));
  },

  /** The system shows it at `timestamp`, also while the app is closed. */
  async scheduleNotification(notification, timestamp) {
    await notifee.createTriggerNotification(await buildNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp,
    });
  },

  listScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancelNotification: id => notifee.cancelNotification(id),
  cancelAllNotifications: () => notifee.cancelAllNotifications(),

  /** Resolves to the `data` of the notification that started the app, or null. */
  async getInitialPress() {
    return (await notifee.getInitialNotification())?.notification.data ?? null;
  },

  /** Calls `listener(data)` when a notification is pressed, and returns the remover. */
  addPressListener(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
