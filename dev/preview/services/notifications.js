import './notifications.css';

const BANNER_DURATION_MS = 10_000;

// Open the preview with `?notifications=denied` to refuse the permission.
const isGranted = new URLSearchParams(window.location.search).get('notifications') !== 'denied';
const scheduledIds = new Set();
const pressListeners = new Set();

export const permissions = {
  hasNotificationPermission: async () => isGranted,
  requestNotificationPermission: async () => isGranted,
  openSystemSettings: async () => console.info('System settings opened'),
};

const showNotification = async ({ title, body, data }) => {
  const banner = document.createElement('div');
  banner.className = 'system-notification';
  Object.assign(banner.dataset, { title, body, testid: 'system-notification' });
  banner.onclick = () => {
    banner.remove();
    pressListeners.forEach(listener => listener(data));
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
};

export const localNotifications = {
  showNotification,
  scheduleNotification: async ({ id }) => scheduledIds.add(id),
  listScheduledIds: async () => [...scheduledIds],
  cancelNotification: async id => scheduledIds.delete(id),
  cancelAllNotifications: async () => scheduledIds.clear(),
  getInitialPress: async () => null,

  addPressListener(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
