import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import createSocketPushService from '../createSocketPushService';
import browser from './browser';
import createCrashReporter from './createCrashReporter';
import DatePicker from './DatePicker';
import deviceLocale from './deviceLocale';
import filePicker from './filePicker';
import haptics from './haptics';
import imagePicker from './imagePicker';
import localNotifications from './localNotifications';
import network from './network';
import PdfViewer from './PdfViewer';
import permissions from './permissions';
import secureStorage from './secureStorage';
import sharing from './sharing';
import SignaturePad from './SignaturePad';
import VideoPlayer from './VideoPlayer';

const createNativeServices = ({ apiUrl, privacyPolicyUrl, sentryDsn }) => ({
  apiUrl,
  browser,
  crashReporter: createCrashReporter(sentryDsn),
  createPushService: createSocketPushService,
  deviceLocale,
  filePicker,
  haptics,
  imagePicker,
  keepAwake: { activateKeepAwake, deactivateKeepAwake },
  localNotifications,
  network,
  permissions,
  privacyPolicyUrl,
  secureStorage,
  sharing,
  storage: createAsyncStorage('tenring'),
  DatePicker,
  PdfViewer,
  SignaturePad,
  VideoPlayer,
});

export default createNativeServices;
