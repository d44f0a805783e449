const MESSAGE_INTERVAL_MS = 4000;

// The messages have no `id`, because they are in no inbox on the server.
const SCRIPT = [
  {
    category: 'club',
    title: 'New waiver to sign',
    body: 'Range safety rules, version 3',
    link: 'waivers',
  },
  {
    category: 'tournaments',
    title: 'Winter Open is live',
    body: 'Relay 2 has started.',
    link: 'tournaments',
  },
  {
    category: 'club',
    title: 'Check your details',
    body: 'Is your emergency contact up to date?',
    link: 'profile',
  },
];

/** A `PushService` that needs no server: after `register` it emits `SCRIPT` once. */
const createScriptedPushService = () => {
  const listeners = new Set();
  const deliverMessage = message => listeners.forEach(listener => listener(message));
  let timers = [];

  return {
    register() {
      timers = SCRIPT.map((message, index) =>
        setTimeout(deliverMessage, (index + 1) * MESSAGE_INTERVAL_MS, message),
      );
    },

    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    unregister() {
      timers.forEach(timer => clearTimeout(timer));
    },
  };
};

export default createScriptedPushService;
