import { screen, userEvent } from '@testing-library/react-native';
import { buildBooking } from '../../../../test/fixtures/bookings';
import { renderScreen } from '../../../../test/renderScreen';
import BookingDetailScreen from './BookingDetailScreen';

const TERMS_PATH = '/bookings/booking-1/cancellation-terms';
const CANCEL_ROUTE = 'POST /bookings/booking-1/cancel';

const renderBooking = () =>
  renderScreen(BookingDetailScreen, {
    params: { bookingId: 'booking-1' },
    responses: {
      'GET /bookings/booking-1': buildBooking(),
      [`GET ${TERMS_PATH}`]: { outcome: 'refunded' },
      [CANCEL_ROUTE]: buildBooking({ status: 'cancelled' }),
    },
  });

const pressLastButton = name => userEvent.press(screen.getAllByRole('button', { name }).at(-1));

test('the confirmation states the refund that applies at that moment', async () => {
  const { server } = await renderBooking();
  server.onGet(TERMS_PATH).reply(200, { outcome: 'not_refunded' });

  await pressLastButton('Cancel booking');

  expect(await screen.findByText('Cancel this booking?')).toBeOnTheScreen();
  expect(screen.getAllByText(/the €8.00 fee is not refunded/)).toHaveLength(2);
});

test.each([
  ['Cancel booking', 1],
  ['Keep booking', 0],
])('answering "%s" sends %i cancellations', async (answer, expectedCount) => {
  const { getRequestBodies } = await renderBooking();
  await pressLastButton('Cancel booking');
  await screen.findByText('Cancel this booking?');

  await pressLastButton(answer);

  expect(getRequestBodies(CANCEL_ROUTE)).toHaveLength(expectedCount);
});
