import moment from 'moment-timezone';
import { formatNumber } from '../../utils/numbers';

const CURRENCIES =
  `AED ARS AUD BRL CAD CHF CLP CNY COP CZK DKK EGP EUR GBP HKD HUF IDR ILS INR ISK JPY KRW KWD KZT
   MAD MXN MYR NOK NZD PEN PHP PLN QAR RON RSD SAR SEK SGD THB TRY TWD UAH USD VND ZAR`.split(
    /\s+/,
  );
const EXAMPLE_AMOUNT = 25;

const mergeValues = (firstValue, values) => [...new Set([firstValue, ...values].filter(Boolean))];

export const listTimezoneOptions = firstTimezone => {
  const timezones = moment.tz.countries().flatMap(country => moment.tz.zonesForCountry(country));
  return mergeValues(firstTimezone, timezones.sort()).map(timezone => ({
    value: timezone,
    label: timezone.replaceAll('_', ' '),
  }));
};

export const listCurrencyOptions = firstCurrency =>
  mergeValues(firstCurrency, CURRENCIES).map(currency => ({
    value: currency,
    label: currency,
    description: formatNumber(EXAMPLE_AMOUNT, { style: 'currency', currency }),
  }));
