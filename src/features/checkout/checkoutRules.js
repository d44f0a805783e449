/** @param {import('../../api/generated/types').Checkout} checkout */
export const getShortfallCents = ({ purchase, balanceCents }) =>
  Math.max(0, purchase.amountCents - balanceCents);

/** The offered methods that can pay the amount, the preferred one first. */
export const listUsableMethods = checkout =>
  checkout.methods.filter(method => method !== 'balance' || getShortfallCents(checkout) === 0);

/** "9:05". Rounds up, so "0:00" shows only when no time is left. */
export const formatCountdown = remainingMs => {
  const seconds = Math.ceil(remainingMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
};
