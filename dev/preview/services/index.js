import browser from './browser';
import createPushService from './createPushService';
import createStorage from './createStorage';
import DatePicker from './DatePicker';
import { filePicker, imagePicker, sharing } from './files';
import { localNotifications, permissions } from './notifications';
import PdfViewer from './PdfViewer';
import SignaturePad from './SignaturePad';
import VideoPlayer from './VideoPlayer';

const doNothing = () => {};

const network = {
  addStatusListener(listener) {
    const reportStatus = () => listener(navigator.onLine);
    window.addEventListener('online', reportStatus);
    window.addEventListener('offline', reportStatus);
    reportStatus();
  },
};

const deviceLocale = {
  getLanguageCodes: () => navigator.languages.map(tag => tag.split('-')[0]),
  getCountry: () => navigator.language.split('-')[1],
  getCurrency: () => 'EUR',
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};

/** Browser stand-ins for the adapters in src/services/native. */
export default {
  apiUrl: process.env.PUBLIC_URL,
  browser,
  crashReporter: { captureError: error => console.error(error) },
  createPushService,
  deviceLocale,
  filePicker,
  haptics: { playKeyPress: doNothing, playSuccess: doNothing, playError: doNothing },
  imagePicker,
  keepAwake: { activateKeepAwake: doNothing, deactivateKeepAwake: doNothing },
  localNotifications,
  network,
  permissions,
  secureStorage: createStorage('secure:'),
  sharing,
  storage: createStorage('storage:'),
  DatePicker,
  PdfViewer,
  SignaturePad,
  VideoPlayer,
};
