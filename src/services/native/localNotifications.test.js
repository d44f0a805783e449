import notifee, { EventType, TriggerType } from '@notifee/react-native';
import localNotifications from './localNotifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const [[emitEvent]] = notifee.onForegroundEvent.mock.calls;
const NOTIFICATION = {
  id: 'booking-1',
  title: 'Lane 2',
  body: 'Soon',
  data: { link: 'bookings/1' },
};

test('schedules on the created channel with a timestamp trigger', async () => {
  notifee.createChannel.mockResolvedValue('club');

  await localNotifications.scheduleNotification(NOTIFICATION, 1_900_000_000_000);

  expect(notifee.createTriggerNotification.mock.lastCall).toMatchObject([
    { ...NOTIFICATION, android: { channelId: 'club' } },
    { type: TriggerType.TIMESTAMP, timestamp: 1_900_000_000_000 },
  ]);
});

test.each([
  ['PRESS', [[NOTIFICATION.data]]],
  ['DISMISSED', []],
])('a %s event gives the listener calls %j', async (typeName, expectedCalls) => {
  const listener = jest.fn();
  localNotifications.addPressListener(listener);

  await emitEvent({ type: EventType[typeName], detail: { notification: NOTIFICATION } });

  expect(listener.mock.calls).toEqual(expectedCalls);
});

test('has no initial press after an ordinary launch', async () => {
  notifee.getInitialNotification.mockResolvedValue(null);

  expect(await localNotifications.getInitialPress()).toBeNull();
});
