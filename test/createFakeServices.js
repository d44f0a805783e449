import { TextInput, View } from 'react-native';
import createSocketPushService from '../src/services/createSocketPushService';

export const createMemoryStorage = () => {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async key => values.delete(key),
    getAllKeys: async () => [...values.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
};

const mockAsync = result => jest.fn(async () => result);
const mockSubscription = () => jest.fn(() => jest.fn());

/** Paste a `YYYY-MM-DD` or `HH:mm` value into the test id `date-picker` to choose it. */
const DatePicker = ({ onChange, onClose }) => (
  <TextInput
    testID="date-picker"
    onChangeText={value => {
      onClose();
      onChange(value);
    }}
  />
);

export const createFakeServices = overrides => ({
  apiUrl: 'https://api.example.org',
  browser: { openUrl: mockAsync(), openAuthSession: mockAsync(null) },
  crashReporter: { captureError: jest.fn() },
  createPushService: createSocketPushService,
  deviceLocale: {
    getLanguageCodes: () => ['en'],
    getCountry: () => 'GB',
    getCurrency: () => 'EUR',
    getTimeZone: () => 'UTC',
  },
  filePicker: { pickFile: mockAsync(null) },
  haptics: { playKeyPress: jest.fn(), playSuccess: jest.fn(), playError: jest.fn() },
  imagePicker: { takePhoto: mockAsync(null), pickPhoto: mockAsync(null) },
  keepAwake: { activateKeepAwake: jest.fn(), deactivateKeepAwake: jest.fn() },
  localNotifications: {
    showNotification: mockAsync(),
    scheduleNotification: mockAsync(),
    listScheduledIds: mockAsync([]),
    cancelNotification: mockAsync(),
    cancelAllNotifications: mockAsync(),
    getInitialPress: mockAsync(null),
    addPressListener: mockSubscription(),
  },
  network: { addStatusListener: mockSubscription() },
  permissions: {
    hasNotificationPermission: mockAsync(true),
    requestNotificationPermission: mockAsync(true),
    openSystemSettings: mockAsync(),
  },
  secureStorage: createMemoryStorage(),
  sharing: { shareMessage: mockAsync(), shareTextFile: mockAsync(), shareRemoteFile: mockAsync() },
  storage: createMemoryStorage(),
  DatePicker,
  PdfViewer: props => <View testID="pdf-viewer" {...props} />,
  SignaturePad: props => <View testID="signature-pad" {...props} />,
  VideoPlayer: props => <View testID="video-player" {...props} />,
  ...overrides,
});
