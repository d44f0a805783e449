import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { buildOwnMembership, CLUB } from '../../../test/fixtures/session';
import { renderScreen } from '../../../test/renderScreen';
import AppProviders from '../../AppProviders';
import { selectCurrentOwnMembership } from '../clubs/clubsSlice';
import NotificationButton from './components/NotificationButton';
import NotificationSettingsScreen from './screens/NotificationSettingsScreen';
import usePushNotifications from './usePushNotifications';

const OTHER_CLUB = { ...CLUB, id: 'club-2' };
const PRESS_DATA = { id: 'notification-1', clubId: CLUB.id, link: 'threads/thread-1' };
const MESSAGE = {
  ...PRESS_DATA,
  category: 'messages',
  title: 'Daniel Weber',
  body: 'See you at six',
};
const LINKING = {
  prefixes: [],
  getInitialURL: () => null,
  config: { screens: { Home: '', Thread: 'threads/:threadId' } },
};

const Stack = createNativeStackNavigator();
const ThreadScreen = () => null;

const SessionEffects = () => {
  usePushNotifications();
  return null;
};

const runAndFlush = action =>
  act(async () => {
    action?.();
    await jest.advanceTimersByTimeAsync(0);
  });

const renderSession = async ({
  hasPermission = true,
  initialPress = null,
  clubs = [CLUB, OTHER_CLUB],
} = {}) => {
  const runtime = await createTestRuntime({
    responses: {
      'GET /memberships': clubs.map(club => buildOwnMembership({ club })),
      'GET /notifications/summary': { unreadCount: 0 },
    },
  });
  const { liveSocket, localNotifications, permissions } = runtime.services;
  const navigationRef = createNavigationContainerRef();
  permissions.hasNotificationPermission.mockResolvedValue(hasPermission);
  localNotifications.getInitialPress.mockResolvedValue(initialPress);
  AppState.currentState = 'active';

  render(
    <AppProviders store={runtime.store} services={runtime.services}>
      <NavigationContainer ref={navigationRef} linking={LINKING}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home" component={NotificationButton} />
          <Stack.Screen name="Thread" component={ThreadScreen} />
        </Stack.Navigator>
        <SessionEffects />
      </NavigationContainer>
    </AppProviders>,
  );
  await runAndFlush();

  return {
    ...runtime,
    navigationRef,
    showNotification: localNotifications.showNotification,
    receiveMessage: message =>
      runAndFlush(() => liveSocket.receiveEvent('notification.created', message)),
    pressNotification: data =>
      runAndFlush(() => localNotifications.addPressListener.mock.lastCall[0](data)),
  };
};

describe('a pushed message', () => {
  test('is shown as a local notification', async () => {
    const { receiveMessage, showNotification } = await renderSession();

    await receiveMessage(MESSAGE);

    expect(showNotification.mock.calls).toMatchObject([
      [{ title: MESSAGE.title, data: PRESS_DATA }],
    ]);
  });

  test.each([
    ['the permission is denied', { hasPermission: false }, MESSAGE],
    ['its category is muted', {}, { ...MESSAGE, isSilent: true }],
  ])('updates only the badge when %s', async (_, options, message) => {
    const { receiveMessage, server, showNotification } = await renderSession(options);
    server.onGet('/notifications/summary').reply(200, { unreadCount: 1 });

    await receiveMessage(message);

    expect(await screen.findByRole('button', { name: 'Notifications (1)' })).toBeOnTheScreen();
    expect(showNotification).not.toHaveBeenCalled();
  });

  test('is not shown over its own thread', async () => {
    const { receiveMessage, showNotification } = await renderSession({ initialPress: PRESS_DATA });

    await receiveMessage(MESSAGE);

    expect(showNotification).not.toHaveBeenCalled();
  });

  test('is ignored after the session has ended', async () => {
    const { receiveMessage, showNotification } = await renderSession();
    screen.unmount();

    await receiveMessage({ ...MESSAGE, category: 'club' });

    expect(showNotification).not.toHaveBeenCalled();
  });
});

describe('a pressed notification', () => {
  test('opens its link', async () => {
    const { navigationRef, pressNotification } = await renderSession();

    await pressNotification({ link: 'threads/thread-2' });

    expect(navigationRef.getCurrentRoute().params).toEqual({ threadId: 'thread-2' });
  });

  test('opens its link when it started the app', async () => {
    const { navigationRef } = await renderSession({ initialPress: PRESS_DATA });

    expect(navigationRef.getCurrentRoute().name).toBe('Thread');
  });

  test('is marked as read', async () => {
    const { getRequestBodies, pressNotification } = await renderSession();

    await pressNotification(PRESS_DATA);

    expect(getRequestBodies('POST /notifications/notification-1/read')).toHaveLength(1);
  });

  test('switches to its club', async () => {
    const { pressNotification, store } = await renderSession();

    await pressNotification({ ...PRESS_DATA, clubId: OTHER_CLUB.id });

    expect(selectCurrentOwnMembership(store.getState()).membership.club).toEqual(OTHER_CLUB);
  });

  test('of another club closes the screens of the previous club', async () => {
    const { navigationRef, pressNotification } = await renderSession({ initialPress: PRESS_DATA });

    await pressNotification({ link: '', clubId: OTHER_CLUB.id });

    expect(navigationRef.getState().routes).toMatchObject([{ name: 'Home' }]);
  });

  test('of a former club explains why it does not open', async () => {
    const { pressNotification } = await renderSession();

    await pressNotification({ ...PRESS_DATA, clubId: 'club-3' });

    expect(screen.getByText(/no longer have access/)).toBeOnTheScreen();
  });
});

test.each([
  [1, [CLUB]],
  [0, []],
])('the permission is requested once the user has a club (%i)', async (expectedCount, clubs) => {
  const { services } = await renderSession({ clubs });

  expect(services.permissions.requestNotificationPermission).toHaveBeenCalledTimes(expectedCount);
});

describe('notification settings', () => {
  const preference = { category: 'bookings', isPushEnabled: true, isMailEnabled: true };
  const responses = {
    'GET /notification-preferences': [preference],
    'PATCH /notification-preferences': '',
  };

  test('save only the channel of the selected tab', async () => {
    const { getRequestBodies } = await renderScreen(NotificationSettingsScreen, { responses });

    await userEvent.press(screen.getByRole('tab', { name: 'Email' }));
    await userEvent.press(screen.getByRole('switch', { name: 'Bookings' }));

    expect(getRequestBodies('PATCH /notification-preferences')).toEqual([
      { ...preference, isMailEnabled: false },
    ]);
  });

  test('restore the switch when saving fails', async () => {
    const { server } = await renderScreen(NotificationSettingsScreen, { responses });
    server.reset();
    server.onAny().networkError();

    await userEvent.press(await screen.findByRole('switch', { name: 'Bookings' }));

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Bookings' })).toBeChecked();
  });

  test('open the system settings when the permission stays denied', async () => {
    const permissions = {
      hasNotificationPermission: async () => false,
      requestNotificationPermission: async () => false,
      openSystemSettings: jest.fn(),
    };
    await renderScreen(NotificationSettingsScreen, { responses, services: { permissions } });

    await userEvent.press(await screen.findByRole('button', { name: 'Allow' }));

    expect(permissions.openSystemSettings).toHaveBeenCalled();
  });
});
