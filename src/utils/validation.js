import * as yup from 'yup';
import i18n from '../i18n';
import { formatMoneyInput } from './money';
import { formatNumber, parseDecimal } from './numbers';

const MAX_NAME_LENGTH = 100;
const EXAMPLE_AMOUNT_CENTS = 1250;

/** A yup message that is translated when validation runs, so it follows the current language. */
export const buildMessage = (key, values) => () => i18n.t(key, values);

yup.setLocale({
  mixed: {
    required: buildMessage('validation.required'),
    notNull: buildMessage('validation.required'),
    notType: buildMessage('validation.invalid'),
    oneOf: buildMessage('validation.invalid'),
  },
  string: {
    email: buildMessage('validation.email'),
    min: ({ min }) => i18n.t('validation.minLength', { min }),
    max: ({ max }) => i18n.t('validation.maxLength', { max }),
  },
  number: {
    integer: buildMessage('validation.integer'),
    positive: buildMessage('validation.positive'),
    min: ({ min }) => i18n.t('validation.min', { min: formatNumber(min) }),
    max: ({ max }) => i18n.t('validation.max', { max: formatNumber(max) }),
  },
  array: {
    min: ({ min }) => i18n.t('validation.minItems', { min }),
    max: ({ max }) => i18n.t('validation.maxItems', { max }),
  },
});

export const buildNameSchema = () => yup.string().trim().required().max(MAX_NAME_LENGTH);

export const buildEmailSchema = () => yup.string().trim().email();

export const isWebUrl = url => /^https?:\/\/\S+$/i.test(url);

export const buildUrlSchema = () =>
  yup
    .string()
    .trim()
    .test('url', buildMessage('validation.url'), url => !url || isWebUrl(url));

/** Casts the text of a field to a number, or to null when it is empty. */
export const buildNumberSchema = () =>
  yup
    .number()
    .transform((value, text) => {
      if (typeof text !== 'string') {
        return value;
      }
      return text.trim() === '' ? null : parseDecimal(text);
    })
    .nullable()
    .typeError(buildMessage('validation.number'));

/** Refuses more decimals than the currency has, so "1,250" is never read as 1.25. */
export const buildMoneySchema = club =>
  buildNumberSchema()
    .required()
    .min(0)
    .test(
      'decimals',
      buildMessage('validation.amount', { example: formatMoneyInput(EXAMPLE_AMOUNT_CENTS, club) }),
      (_, { originalValue }) =>
        (String(originalValue).trim().split(/[.,]/)[1] ?? '').length <= club.currencyDigits,
    );

// Forms import yup from here, so the messages above are set before any schema is built.
export { yup };
