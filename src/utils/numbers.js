import i18n from '../i18n';

// Constructing an Intl.NumberFormat is slow on Hermes, and long lists format thousands of values.
const formatters = new Map();

/** `options` are those of `Intl.NumberFormat`. */
export const formatNumber = (value, options = {}) => {
  const key = i18n.language + JSON.stringify(options);
  if (!formatters.has(key)) {
    formatters.set(key, new Intl.NumberFormat(i18n.language, options));
  }
  return formatters.get(key).format(value);
};

export const formatDecimal = (value, digitCount) =>
  formatNumber(value, {
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
    useGrouping: false,
  });

export const formatPercent = fraction => formatNumber(fraction, { style: 'percent' });

export const getDecimalSeparator = () => formatDecimal(0, 1)[1];

/** Accepts a decimal comma or point. Returns NaN for any other text. */
export const parseDecimal = text => {
  const normalizedText = text.trim().replace(',', '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : NaN;
};
