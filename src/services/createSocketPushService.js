const NOTIFICATION_EVENT = 'notification.created';

/** The `PushService` on the live socket. It needs no vendor, and delivers while the app runs. */
const createSocketPushService = liveSocket => {
  const listeners = new Set();
  const deliverMessage = message => listeners.forEach(listener => listener(message));

  return {
    register() {
      liveSocket.on(NOTIFICATION_EVENT, deliverMessage);
    },

    /** Returns the function that removes `listener`. */
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    unregister() {
      liveSocket.off(NOTIFICATION_EVENT, deliverMessage);
    },
  };
};

export default createSocketPushService;
