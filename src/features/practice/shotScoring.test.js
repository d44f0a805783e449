import { AIR_PISTOL, AIR_RIFLE } from '../../../test/fixtures/disciplines';
import { buildShot } from '../../../test/fixtures/practice';
import {
  buildPlacedShot,
  convertImportedShot,
  getDecimalScore,
  inferDiscipline,
  isInnerTenScore,
  isValidShotScore,
} from './shotScoring';

const PISTOL_25M_FACE = { tenRingDiameterMm: 50, ringWidthMm: 25, calibreMm: 5.6 };

test.each([
  [0, 10.9],
  [0.25, 10.9],
  [0.26, 10.8],
  [2.5, 10],
  [2.51, 9.9],
  [7.25, 8.1],
  [25, 1],
  [25.01, 0],
])('an air rifle shot %p mm from the centre scores %p', (radiusMm, expected) => {
  expect(getDecimalScore(AIR_RIFLE.targetFace, radiusMm)).toBe(expected);
});

test.each([
  [13.9, 10.5],
  [40.3, 9.5],
])('the 25 m ten ring has its own scale: %p mm scores %p', (radiusMm, expected) => {
  expect(getDecimalScore(PISTOL_25M_FACE, radiusMm)).toBe(expected);
});

test.each([
  [4.75, { score: 10, isInnerTen: true }],
  [4.76, { score: 10, isInnerTen: false }],
  [8.01, { score: 9, isInnerTen: false }],
])('an air pistol shot %p mm low is %p', (distanceMm, expected) => {
  expect(buildPlacedShot(AIR_PISTOL, { x: 0, y: -distanceMm })).toMatchObject(expected);
});

test.each([
  [0, true, AIR_RIFLE],
  [0.9, false, AIR_RIFLE],
  [10.9, true, AIR_RIFLE],
  [11, false, AIR_RIFLE],
  [10, true, AIR_PISTOL],
  [9.5, false, AIR_PISTOL],
])('isValidShotScore of %p is %p', (score, expected, discipline) => {
  expect(isValidShotScore(discipline, score)).toBe(expected);
});

test.each([
  [10.2, true, AIR_RIFLE],
  [10.1, false, AIR_RIFLE],
  [10, false, AIR_PISTOL],
])('isInnerTenScore of %p is %p', (score, expected, discipline) => {
  expect(isInnerTenScore(discipline, score)).toBe(expected);
});

test('an imported shot keeps its recorded score and flag wherever it lies', () => {
  const shot = buildShot(10.1, { x: 0, y: 0 });

  expect(convertImportedShot(AIR_RIFLE, shot)).toEqual(shot);
});

test('an imported shot without a flag gets it from its position', () => {
  const shot = buildShot(10.5, { isInnerTen: null, x: 1, y: 0.5 });

  expect(convertImportedShot(AIR_RIFLE, shot).isInnerTen).toBe(true);
});

test('an imported decimal score counts as its ring in an integer discipline', () => {
  expect(convertImportedShot(AIR_PISTOL, buildShot(9.9)).score).toBe(9);
});

test('inferDiscipline chooses the face that explains the scores', () => {
  const shots = [buildShot(10, { x: 6, y: 1 }), buildShot(9, { x: 3, y: -12 })];

  expect(inferDiscipline([AIR_RIFLE, AIR_PISTOL], shots)).toBe(AIR_PISTOL);
});
