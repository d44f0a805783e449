import { act } from '@testing-library/react-native';
import { buildReminder } from '../../../test/fixtures/bookings';
import { renderScreen } from '../../../test/renderScreen';
import useBookingReminders from './useBookingReminders';

const ReminderEffects = () => {
  useBookingReminders();
  return null;
};

const renderEffects = (bookings, preferences = []) =>
  renderScreen(ReminderEffects, {
    responses: { 'GET /booking-reminders': bookings, 'GET /notification-preferences': preferences },
  });

test('schedules a linked reminder one hour before the booking', async () => {
  const { services } = await renderEffects([buildReminder()]);

  expect(services.localNotifications.scheduleNotification).toHaveBeenLastCalledWith(
    {
      id: 'booking-reminder:booking-1',
      title: 'Lane 1 in one hour',
      body: '19:00–20:00 · Northgate Rifle Club',
      data: { link: 'bookings/booking-1', clubId: 'club-1' },
    },
    Date.parse('2027-03-02T17:00:00Z'),
  );
});

test('schedules no reminder for a booking that starts within the hour', async () => {
  const { services } = await renderEffects([buildReminder({ start: '2027-03-01T12:30:00Z' })]);

  expect(services.localNotifications.scheduleNotification).not.toHaveBeenCalled();
});

test('schedules no reminder while booking notifications are off', async () => {
  const preferences = [{ category: 'bookings', isPushEnabled: false }];

  const { services } = await renderEffects([buildReminder()], preferences);

  expect(services.localNotifications.scheduleNotification).not.toHaveBeenCalled();
});

test('removes only the reminder of a booking that was cancelled elsewhere', async () => {
  const { server, services } = await renderEffects([buildReminder()]);
  const { listScheduledIds, cancelNotification } = services.localNotifications;
  listScheduledIds.mockResolvedValue(['booking-reminder:booking-1', 'other']);
  server.onGet('/booking-reminders').reply(200, []);

  await act(async () => services.liveSocket.receiveEvent('booking.changed'));
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(cancelNotification.mock.calls).toEqual([['booking-reminder:booking-1']]);
});
