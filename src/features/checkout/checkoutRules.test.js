import { buildCheckout } from '../../../test/fixtures/payments';
import { formatCountdown, listUsableMethods } from './checkoutRules';

test.each([
  [800, ['balance', 'manual']],
  [799, ['manual']],
])('a balance of %i for a price of 800 allows %j', (balanceCents, expectedMethods) => {
  const checkout = buildCheckout({ balanceCents, purchase: { amountCents: 800 } });

  expect(listUsableMethods(checkout)).toEqual(expectedMethods);
});

test.each([
  [600_000, '10:00'],
  [65_000, '1:05'],
  [1, '0:01'],
])('formats %i ms as %s', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});
