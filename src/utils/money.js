// `club` supplies `currency` and `currencyDigits`, the number of decimals of its minor unit.
import { formatDecimal, formatNumber } from './numbers';

const toAmount = (cents, club) => cents / 10 ** club.currencyDigits;

export const toCents = (amount, club) => Math.round(amount * 10 ** club.currencyDigits);

/** "€8.00"; `isShort` drops the decimals of a whole amount. */
export const formatMoney = (cents, club, { isShort } = {}) => {
  const amount = toAmount(cents, club);
  const digitCount = isShort && Number.isInteger(amount) ? 0 : club.currencyDigits;
  return formatNumber(amount, {
    style: 'currency',
    currency: club.currency,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });
};

/** The initial text of a `MoneyField`. */
export const formatMoneyInput = (cents, club) =>
  formatDecimal(toAmount(cents, club), club.currencyDigits);
