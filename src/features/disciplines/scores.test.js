import { AIR_PISTOL, AIR_RIFLE } from '../../../test/fixtures/disciplines';
import { applyLanguage } from '../../i18n';
import { applyScoreKey, formatScore, sumScores, validateSeries } from './scores';

test.each([
  [104, '104.0', AIR_RIFLE],
  [1250.5, '1250.5', AIR_RIFLE],
  [95, '95', AIR_PISTOL],
  [0, '0', AIR_PISTOL],
  [null, '–', AIR_RIFLE],
])('formatScore writes %p as %p', (score, expected, discipline) => {
  expect(formatScore(score, discipline)).toBe(expected);
});

test('formatScore uses the decimal comma in German', async () => {
  await applyLanguage('de', 'DE');

  expect(formatScore(104.3, AIR_RIFLE)).toBe('104,3');
});

test('sumScores has no float error', () => {
  expect(sumScores([10.1, 10.2, 10.3, 10.1, 10.2, 10.3])).toBe(61.2);
});

test.each([
  ['', '1', '1'],
  ['104', '.', '104.'],
  ['104.', '3', '104.3'],
  ['104.3', 'backspace', '104.'],
  ['', 'backspace', ''],
  ['', '.', ''],
  ['104', '3', '104.3'],
  ['104.', '.', '104.'],
  ['104.3', '5', '104.3'],
])('applyScoreKey turns %p and the key %p into %p', (text, key, expected) => {
  expect(applyScoreKey(text, key)).toBe(expected);
});

test.each([
  [0, 0, AIR_RIFLE],
  [109, 10, AIR_RIFLE],
  [100, 10, AIR_PISTOL],
  [30, 3, AIR_PISTOL],
])('validateSeries accepts %p with %p inner tens', (score, innerTens, discipline) => {
  expect(validateSeries(discipline, score, innerTens)).toBeNull();
});

test.each([
  [109.1, 0, 'invalid_decimal_score', AIR_RIFLE],
  [NaN, 0, 'invalid_decimal_score', AIR_RIFLE],
  [101, 0, 'invalid_integer_score', AIR_PISTOL],
  [95.5, 0, 'invalid_integer_score', AIR_PISTOL],
  [99.9, 10, 'invalid_inner_tens', AIR_RIFLE],
  [109, 11, 'invalid_inner_tens', AIR_RIFLE],
])('validateSeries rejects %p with %p inner tens as %s', (score, innerTens, code, discipline) => {
  expect(validateSeries(discipline, score, innerTens).code).toBe(code);
});
