import { screen, userEvent } from '@testing-library/react-native';
import { buildPayment } from '../../../../test/fixtures/payments';
import { renderScreen } from '../../../../test/renderScreen';
import PaymentDetailScreen from './PaymentDetailScreen';

const renderPayment = (payment, roles) =>
  renderScreen(PaymentDetailScreen, {
    roles,
    params: { paymentId: payment.id },
    responses: { [`GET /payments/${payment.id}`]: payment },
  });

test('shows a payer how to pay instead of the recording action', async () => {
  await renderPayment(buildPayment({ method: 'manual', status: 'approved' }), ['athlete']);

  expect(await screen.findByText('How to pay')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Record payment' })).not.toBeOnTheScreen();
});

test('names who recorded a manual payment', async () => {
  const capturedBy = { id: 'organizer-1', name: 'Marta Keller' };

  await renderPayment(buildPayment({ method: 'manual', capturedBy }), ['athlete']);

  expect(await screen.findByText(/Marta Keller/)).toBeOnTheScreen();
});

test.each([
  ['balance', /goes to the balance of Elena Costa/],
  ['manual', /listed as a refund due/],
])('states the effect of a %s refund beforehand', async (refundMethod, expectedText) => {
  await renderPayment(buildPayment({ refundMethod }), ['organizer']);

  await userEvent.press(await screen.findByRole('button', { name: 'Refund' }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
