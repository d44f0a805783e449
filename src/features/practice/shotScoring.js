// A `face` is a discipline's `targetFace`. A position is `{x, y}` in millimetres right of and above
// the centre. A shot is `{score, isInnerTen, x, y}`, with a null position if it was entered by value.

export const TEN_POINTS = 10;
const MAX_SHOT_SCORE = 10.9;
// A shot that touches a line gets the higher value, which float error must not take away.
const BOUNDARY_TOLERANCE = 1e-9;

export const hasPosition = shot => shot.x !== null;

export const getRadius = ({ x, y }) => Math.hypot(x, y);

/** The outer radius in millimetres of `ring`, which is 1 to 10. */
export const getRingRadius = (face, ring) =>
  face.tenRingDiameterMm / 2 + (TEN_POINTS - ring) * face.ringWidthMm;

export const getDecimalScore = (face, radiusMm) => {
  const tenRadiusMm = (face.tenRingDiameterMm + face.calibreMm) / 2;
  const value =
    radiusMm <= tenRadiusMm
      ? 11 - radiusMm / tenRadiusMm
      : 10 - (radiusMm - tenRadiusMm) / face.ringWidthMm;
  const score = Math.floor(value * 10 + BOUNDARY_TOLERANCE) / 10;
  return score < 1 ? 0 : Math.min(score, MAX_SHOT_SCORE);
};

const toDisciplineScore = (discipline, score) => (discipline.isDecimal ? score : Math.floor(score));

const isInnerTenPosition = (face, position) =>
  getRadius(position) <= face.innerTenRadiusMm + BOUNDARY_TOLERANCE;

export const buildPlacedShot = (discipline, { x, y }) => {
  const position = { x: Math.round(x * 100) / 100, y: Math.round(y * 100) / 100 };
  const decimalScore = getDecimalScore(discipline.targetFace, getRadius(position));
  return {
    score: toDisciplineScore(discipline, decimalScore),
    isInnerTen: isInnerTenPosition(discipline.targetFace, position),
    ...position,
  };
};

export const isValidShotScore = (discipline, score) =>
  (score === 0 || (score >= 1 && score <= MAX_SHOT_SCORE)) &&
  (discipline.isDecimal || Number.isInteger(score));

/** Whether the decimal `score` alone indicates an inner ten. */
export const isInnerTenScore = ({ isDecimal, targetFace }, score) =>
  isDecimal &&
  targetFace !== null &&
  score >= getDecimalScore(targetFace, targetFace.innerTenRadiusMm);

/** Keeps what the target recorded. Only a missing inner-ten flag is derived from the position. */
export const convertImportedShot = (discipline, shot) => ({
  ...shot,
  score: toDisciplineScore(discipline, shot.score),
  isInnerTen:
    shot.isInnerTen ??
    (shot.score >= TEN_POINTS &&
      hasPosition(shot) &&
      isInnerTenPosition(discipline.targetFace, shot)),
});

/** Target files do not name their discipline. This is the one that explains the most scores. */
export const inferDiscipline = (disciplines, shots) => {
  const matchCounts = disciplines.map(
    discipline =>
      shots.filter(
        shot => hasPosition(shot) && buildPlacedShot(discipline, shot).score === shot.score,
      ).length,
  );
  return disciplines[matchCounts.indexOf(Math.max(...matchCounts))];
};
