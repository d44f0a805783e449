// Converts between the target's millimetres and the points of a view of `size: {width, height}`.
import { getRadius, getRingRadius } from './shotScoring';

const INITIAL_RING = 6;
// The shot moves more slowly than the thumb. One tenth of air rifle takes about 12 points.
const DRAG_GAIN = 0.35;
// The view follows a shot that is further out than this part of its radius.
const FOLLOW_FRACTION = 0.85;

export const getInitialViewRadius = face => getRingRadius(face, INITIAL_RING);

/** The whole target, with room for a miss. */
const getMaxRadius = face => getRingRadius(face, 1) * 1.25;

export const zoomViewRadius = (face, viewRadiusMm, factor) =>
  Math.min(Math.max(viewRadiusMm / factor, getRingRadius(face, 9)), getMaxRadius(face));

/** The view follows the shot, which could otherwise reach a position that the server refuses. */
export const clampPosition = (face, { x, y }) => {
  const factor = Math.min(1, getMaxRadius(face) / getRadius({ x, y }));
  return { x: x * factor, y: y * factor };
};

/** `scale` is in points per millimetre, and `center` is the position in the middle of the view. */
export const getViewport = (size, viewRadiusMm, position) => {
  const { x, y } = position ?? { x: 0, y: 0 };
  const shift = Math.max(0, 1 - (FOLLOW_FRACTION * viewRadiusMm) / getRadius({ x, y }));
  return {
    ...size,
    scale: Math.min(size.width, size.height) / 2 / viewRadiusMm,
    center: { x: x * shift, y: y * shift },
  };
};

export const getTouchPosition = ({ width, height, scale, center }, touch) => ({
  x: center.x + (touch.x - width / 2) / scale,
  y: center.y - (touch.y - height / 2) / scale,
});

export const getDraggedPosition = ({ scale }, position, { changeX, changeY }) => ({
  x: position.x + (changeX * DRAG_GAIN) / scale,
  y: position.y - (changeY * DRAG_GAIN) / scale,
});
