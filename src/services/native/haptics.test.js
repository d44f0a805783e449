import { trigger } from 'react-native-haptic-feedback';
import haptics from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['playKeyPress', 'impactLight'],
  ['playSuccess', 'notificationSuccess'],
  ['playError', 'notificationError'],
])('%s triggers %s', (method, expected) => {
  haptics[method]();

  expect(trigger).toHaveBeenCalledWith(expected);
});
