import {
  checkNotifications,
  openSettings,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

const isGranted = ({ status }) => status === RESULTS.GRANTED || status === RESULTS.LIMITED;

/** The image picker asks for the camera and photo permissions itself. */
export default {
  hasNotificationPermission: async () => isGranted(await checkNotifications()),
  requestNotificationPermission: async () =>
    isGranted(await requestNotifications(['alert', 'badge', 'sound'])),
  openSystemSettings: () => openSettings(),
};
