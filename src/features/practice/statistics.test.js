import {
  buildPoint,
  buildPracticeSession,
  buildSeriesTotals,
  buildShot,
} from '../../../test/fixtures/practice';
import { splitIntoSeries } from './entries';
import {
  compareWithAverage,
  getTrendWindow,
  listPersonalBestIds,
  measureGroup,
  toTrendPoint,
} from './statistics';

const buildFinishedSession = series => buildPracticeSession({ status: 'finished', series });

test('the personal best is the highest average per series, not the highest total', () => {
  const points = [buildPoint('long', 620), buildPoint('short', 416, { shotCount: 40 })];

  expect(listPersonalBestIds(points)).toEqual(['short']);
});

test('equalling the personal best does not replace it', () => {
  const points = [buildPoint('first', 624.6), buildPoint('second', 416.4, { shotCount: 40 })];

  expect(listPersonalBestIds(points)).toEqual(['first']);
});

test('the only session of a discipline is not a personal best', () => {
  const points = [
    buildPoint('pistol', 560, { discipline: 'air_pistol_10m' }),
    buildPoint('rifle', 620),
  ];

  expect(listPersonalBestIds(points)).toEqual([]);
});

test('the average of the other sessions is scaled to the length of this one', () => {
  const session = buildFinishedSession(buildSeriesTotals(103, 104));
  const points = [buildPoint('a', 594), buildPoint('b', 606), toTrendPoint(session)];

  expect(compareWithAverage(session, points)).toBeCloseTo(7);
});

test('a session is not compared with another discipline', () => {
  const points = [buildPoint('pistol', 560, { discipline: 'air_pistol_10m' })];

  expect(compareWithAverage(buildFinishedSession(buildSeriesTotals(103)), points)).toBeNull();
});

test('a session of fewer than ten shots stays out of the trend', () => {
  const session = buildFinishedSession(splitIntoSeries(Array(9).fill(buildShot(10.9))));

  expect(toTrendPoint(session)).toBeNull();
});

test.each([
  [undefined, 20, 29],
  [25, 20, 29],
  [15, 6, 15],
  [2, 0, 9],
])('the trend window for session %p runs from %p to %p', (sessionId, firstId, lastId) => {
  const points = Array.from({ length: 30 }, (_, index) => buildPoint(index, 600));

  const shownPoints = getTrendWindow(points, sessionId);

  expect([shownPoints[0].id, shownPoints.at(-1).id]).toEqual([firstId, lastId]);
});

test('the mean radius is measured from the centre of the group', () => {
  expect(
    measureGroup([
      { x: -1, y: -1 },
      { x: 5, y: 7 },
    ]),
  ).toEqual({ center: { x: 2, y: 3 }, meanRadiusMm: 5 });
});
