import { sumValues } from '../../utils/arrays';
import { formatDecimal, getDecimalSeparator } from '../../utils/numbers';

const INNER_TEN_POINTS = 10;
const THREE_DIGITS = /^\d{3}$/;
const SCORE_TEXT = /^\d{1,3}(\.\d?)?$/;

/** A null `score` shows a dash. */
export const formatScore = (score, { isDecimal }) =>
  score === null ? '–' : formatDecimal(score, isDecimal ? 1 : 0);

/** Adds in tenths, because sums of floats are inexact. */
export const sumScores = scores => sumValues(scores.map(score => Math.round(score * 10))) / 10;

/** Applies a `Keypad` key to the text of a score. A key that would make it malformed is ignored. */
export const applyScoreKey = (text, key) => {
  if (key === 'backspace') {
    return text.slice(0, -1);
  }
  // A fourth digit can only be the decimal, so 1036 is read as 103.6.
  const nextText = THREE_DIGITS.test(text) && key !== '.' ? `${text}.${key}` : text + key;
  return SCORE_TEXT.test(nextText) ? nextText : text;
};

/** Shows the result of `applyScoreKey` with the language's decimal separator. */
export const formatScoreText = text => text.replace('.', getDecimalSeparator());

/** Returns the error that the server would answer for this series, or null. For `getErrorMessage`. */
export const validateSeries = (discipline, score, innerTens = 0) => {
  const { isDecimal, maxSeriesScore, shotsPerSeries } = discipline;
  const isInRange = score >= 0 && score <= maxSeriesScore;
  if (!isInRange || !(isDecimal || Number.isInteger(score))) {
    return {
      code: isDecimal ? 'invalid_decimal_score' : 'invalid_integer_score',
      details: { max: maxSeriesScore },
    };
  }
  const maxInnerTens = Math.min(shotsPerSeries, Math.floor(score / INNER_TEN_POINTS));
  return innerTens > maxInnerTens
    ? { code: 'invalid_inner_tens', details: { max: maxInnerTens } }
    : null;
};
