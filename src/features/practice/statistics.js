// A `point` is one finished session in the trend: `{id, discipline, date, total, shotCount}`.
import { sumValues } from '../../utils/arrays';
import { sumScores } from '../disciplines/scores';
import { countShots, SHOTS_PER_SERIES } from './entries';
import { getRadius, hasPosition } from './shotScoring';

const TREND_SESSION_COUNT = 10;

const getMean = values => sumValues(values) / values.length;

export const sumSession = ({ series }) => ({
  total: sumScores(series.map(({ score }) => score)),
  innerTens: sumValues(series.map(({ innerTens }) => innerTens)),
  shotCount: sumValues(series.map(countShots)),
});

/** Points per ten shots, which makes sessions of different lengths comparable. */
export const getSeriesAverage = ({ total, shotCount }) =>
  Math.round(total * SHOTS_PER_SERIES) / shotCount;

export const getOverallAverage = points =>
  getSeriesAverage({
    total: sumScores(points.map(({ total }) => total)),
    shotCount: sumValues(points.map(({ shotCount }) => shotCount)),
  });

export const getBestAverage = points => Math.max(...points.map(getSeriesAverage));

/** Returns null for a session that the trend leaves out: ongoing, or shorter than one series. */
export const toTrendPoint = session => {
  const { id, discipline, date, status } = session;
  const { total, shotCount } = sumSession(session);
  const isComparable = status === 'finished' && shotCount >= SHOTS_PER_SERIES;
  return isComparable ? { id, discipline, date, total, shotCount } : null;
};

export const filterByDiscipline = (points, disciplineKey) =>
  points.filter(point => point.discipline === disciplineKey);

/** The most recently practised discipline comes first. */
export const listPracticedDisciplines = points => [
  ...new Set(points.map(point => point.discipline).reverse()),
];

/** The first session to reach the best average of each discipline that has more than one. */
export const listPersonalBestIds = points =>
  listPracticedDisciplines(points)
    .map(disciplineKey => filterByDiscipline(points, disciplineKey))
    .filter(disciplinePoints => disciplinePoints.length > 1)
    .map(disciplinePoints => {
      const bestAverage = getBestAverage(disciplinePoints);
      return disciplinePoints.find(point => getSeriesAverage(point) === bestAverage).id;
    });

/** Points above what the athlete's other sessions average over as many shots, or null. */
export const compareWithAverage = (session, points) => {
  const point = toTrendPoint(session);
  const otherPoints = filterByDiscipline(points, session.discipline).filter(
    ({ id }) => id !== session.id,
  );
  if (!point || otherPoints.length === 0) {
    return null;
  }
  return point.total - (getOverallAverage(otherPoints) * point.shotCount) / SHOTS_PER_SERIES;
};

/** The latest points, or those that lead up to `sessionId` if it is older than them. */
export const getTrendWindow = (points, sessionId) => {
  const index = points.findIndex(point => point.id === sessionId);
  const isOlder = index >= 0 && index < points.length - TREND_SESSION_COUNT;
  const endIndex = isOlder ? Math.max(index + 1, TREND_SESSION_COUNT) : points.length;
  return points.slice(0, endIndex).slice(-TREND_SESSION_COUNT);
};

export const listPlacedShots = seriesList =>
  seriesList.flatMap(series => series.shots).filter(hasPosition);

/** The group's centre, and the shots' mean distance from it. Null for fewer than two shots. */
export const measureGroup = shots => {
  if (shots.length < 2) {
    return null;
  }
  const center = { x: getMean(shots.map(({ x }) => x)), y: getMean(shots.map(({ y }) => y)) };
  const distances = shots.map(({ x, y }) => getRadius({ x: x - center.x, y: y - center.y }));
  return { center, meanRadiusMm: getMean(distances) };
};
