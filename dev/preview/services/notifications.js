const scheduledIds = new Set();

export const permissions = {
  hasNotificationPermission: async () => true,
  requestNotificationPermission: async () => true,
  openSystemSettings: async () => console.info('System settings opened'),
};

export const localNotifications = {
  showNotification: async ({ title, body }) => console.info(`Notification: ${title}: ${body}`),
  scheduleNotification: async ({ id }) => scheduledIds.add(id),
  listScheduledIds: async () => [...scheduledIds],
  cancelNotification: async id => scheduledIds.delete(id),
  cancelAllNotifications: async () => scheduledIds.clear(),
  getInitialPress: async () => null,
  addPressListener: () => () => {},
};
