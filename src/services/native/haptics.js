import { trigger } from 'react-native-haptic-feedback';

export default {
  playKeyPress: () => trigger('impactLight'),
  playSuccess: () => trigger('notificationSuccess'),
  playError: () => trigger('notificationError'),
};
