import { applyLanguage } from '../i18n';
import { formatMoney, toCents } from './money';
import { buildMoneySchema } from './validation';

const EURO_CLUB = { currency: 'EUR', currencyDigits: 2 };
const YEN_CLUB = { currency: 'JPY', currencyDigits: 0 };

test.each([
  ['en', EURO_CLUB, '€10.50'],
  ['de', EURO_CLUB, '10,50\u00a0€'],
  ['en', YEN_CLUB, '¥1,050'],
])('formats 1050 minor units in %s for %j as %s', async (language, club, expected) => {
  await applyLanguage(language);

  expect(formatMoney(1050, club)).toBe(expected);
});

test.each([
  ['19.99', EURO_CLUB, 1999],
  [' 4,5 ', EURO_CLUB, 450],
  ['1050', YEN_CLUB, 1050],
])('reads the amount %p', (text, club, expectedCents) => {
  expect(toCents(buildMoneySchema(club).validateSync(text), club)).toBe(expectedCents);
});

test.each([
  ['1,250', EURO_CLUB],
  ['1,000', YEN_CLUB],
  ['-1', EURO_CLUB],
  ['1e3', EURO_CLUB],
  ['', EURO_CLUB],
])('refuses the amount %p', (text, club) => {
  expect(buildMoneySchema(club).isValidSync(text)).toBe(false);
});
