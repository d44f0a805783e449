import { act, screen, userEvent } from '@testing-library/react-native';
import { buildCheckout, buildPayment } from '../../../../test/fixtures/payments';
import { CLUB } from '../../../../test/fixtures/session';
import { renderScreen } from '../../../../test/renderScreen';
import CheckoutScreen from './CheckoutScreen';

const renderCheckout = (checkout, { payment = buildPayment(), ...options } = {}) =>
  renderScreen(CheckoutScreen, {
    params: { purpose: checkout.purchase.purpose, referenceId: checkout.purchase.referenceId },
    responses: { 'GET /checkout': checkout, 'POST /payments': payment },
    ...options,
  });

const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));

test('shows a fee in yen without decimals', async () => {
  await renderCheckout(buildCheckout({ purchase: { amountCents: 1050 } }), {
    club: { ...CLUB, currency: 'JPY', currencyDigits: 0 },
  });

  expect(await screen.findByRole('button', { name: 'Pay ¥1,050' })).toBeOnTheScreen();
});

test('shows the transfer reference after choosing to pay at the club', async () => {
  const { getRequestBodies } = await renderCheckout(buildCheckout(), {
    payment: buildPayment({ method: 'manual', status: 'approved', providerRef: 'K7M2-PQ9X' }),
  });

  await userEvent.press(await screen.findByRole('radio', { name: /Pay at the club/ }));
  await pressButton('Confirm and pay later');

  expect(await screen.findByText('K7M2-PQ9X')).toBeOnTheScreen();
  expect(getRequestBodies('POST /payments')).toMatchObject([{ method: 'manual' }]);
});

test('names the shortfall and blocks paying when only the balance is offered', async () => {
  await renderCheckout(buildCheckout({ balanceCents: 500, methods: ['balance'] }));

  expect(await screen.findByText('The balance is €3.00 short.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay €8.00' })).toBeDisabled();
});

test('shows the expired state when the countdown ends', async () => {
  const expiresAt = new Date(Date.now() + 5000).toISOString();
  await renderCheckout(buildCheckout({ purchase: { expiresAt } }));
  await screen.findByRole('timer');

  await act(() => jest.advanceTimersByTimeAsync(6000));

  expect(screen.getByText('Reservation expired')).toBeOnTheScreen();
});

test('retries a failed payment with the same id', async () => {
  const { server, getRequestBodies } = await renderCheckout(buildCheckout());
  server.onPost('/payments').networkError();

  await pressButton('Pay €8.00');
  await screen.findByText(/needs a connection/);
  await pressButton('Pay €8.00');

  const [firstBody, secondBody] = getRequestBodies('POST /payments');
  expect(secondBody.id).toBe(firstBody.id);
});

test('leads from a paid registration to its tournament', async () => {
  const purchase = { purpose: 'registration', tournamentId: 'tournament-1', state: 'confirmed' };
  const { onNavigate } = await renderCheckout(buildCheckout({ purchase, payment: buildPayment() }));

  await pressButton('Done');

  expect(onNavigate).toHaveBeenCalledWith('TournamentDetail', { tournamentId: 'tournament-1' });
});
