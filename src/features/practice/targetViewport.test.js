import { AIR_RIFLE } from '../../../test/fixtures/disciplines';
import {
  clampPosition,
  getDraggedPosition,
  getInitialViewRadius,
  getTouchPosition,
  getViewport,
  zoomViewRadius,
} from './targetViewport';

const SIZE = { width: 300, height: 400 };
const AIR_RIFLE_TENTH_MM = 0.25;
const { targetFace } = AIR_RIFLE;

test('a touch above and right of the middle has positive coordinates', () => {
  expect(getTouchPosition(getViewport(SIZE, 10), { x: 180, y: 155 })).toEqual({ x: 2, y: 3 });
});

test('a drag of ten points moves an air rifle shot by less than one tenth of a ring', () => {
  const viewport = getViewport(SIZE, getInitialViewRadius(targetFace));

  const { x } = getDraggedPosition(viewport, { x: 0, y: 0 }, { changeX: 10, changeY: 0 });

  expect(x).toBeGreaterThan(0);
  expect(x).toBeLessThan(AIR_RIFLE_TENTH_MM);
});

test('the view follows a shot that would lie outside it', () => {
  expect(getViewport(SIZE, 10, { x: 20, y: 0 }).center.x).toBeCloseTo(11.5);
});

test('a shot cannot be moved beyond the margin of the target', () => {
  expect(clampPosition(targetFace, { x: 5000, y: 0 }).x).toBeCloseTo(28.4375);
});

test.each([
  [100, 2.75],
  [0.01, 28.4375],
])('zooming by %p stops at a radius of %p mm', (factor, expected) => {
  expect(zoomViewRadius(targetFace, 10, factor)).toBe(expected);
});
