import { requestNotifications } from 'react-native-permissions';
import permissions from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

test.each([
  ['granted', true],
  ['limited', true],
  ['denied', false],
  ['blocked', false],
])('notification status=%s resolves to %s', async (status, expected) => {
  requestNotifications.mockResolvedValue({ status });

  expect(await permissions.requestNotificationPermission()).toBe(expected);
});
