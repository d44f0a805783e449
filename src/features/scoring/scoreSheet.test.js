import { buildSheetAthlete } from '../../../test/fixtures/results';
import { applyLocalScores, findFirstPosition, findNextPosition, getTotal } from './scoreSheet';

const BY_LANE = { seriesCount: 2, entryOrder: 'lane' };

const buildPosition = (number, series) => ({ userId: `athlete-${number}`, series });

test('starts at the first lane that is a series behind', () => {
  const athletes = [
    buildSheetAthlete(1, { scores: [100] }),
    buildSheetAthlete(2),
    buildSheetAthlete(3),
  ];

  expect(findFirstPosition(athletes, 2)).toEqual(buildPosition(2, 1));
});

test('skips an athlete who did not start', () => {
  const athletes = [
    buildSheetAthlete(1),
    buildSheetAthlete(2, { status: 'dns' }),
    buildSheetAthlete(3),
  ];

  expect(findNextPosition(athletes, buildPosition(1, 1), BY_LANE)).toEqual(buildPosition(3, 1));
});

test('returns from the last lane to the first lane of the same relay', () => {
  const athletes = [
    buildSheetAthlete(1, { scores: [100] }),
    buildSheetAthlete(2),
    buildSheetAthlete(3, { relayNumber: 2 }),
  ];

  expect(findNextPosition(athletes, buildPosition(2, 1), BY_LANE)).toEqual(buildPosition(1, 2));
});

test('advances to the next relay once one is complete', () => {
  const athletes = [
    buildSheetAthlete(1, { scores: [100] }),
    buildSheetAthlete(2, { relayNumber: 2 }),
  ];

  expect(findNextPosition(athletes, buildPosition(1, 2), BY_LANE)).toEqual(buildPosition(2, 1));
});

test('stays with the athlete when entering by series', () => {
  const athletes = [buildSheetAthlete(1), buildSheetAthlete(2)];
  const options = { ...BY_LANE, entryOrder: 'series' };

  expect(findNextPosition(athletes, buildPosition(1, 1), options)).toEqual(buildPosition(1, 2));
});

test('has no next position after the last score', () => {
  const athletes = [buildSheetAthlete(1, { scores: [100] })];

  expect(findNextPosition(athletes, buildPosition(1, 2), BY_LANE)).toBeNull();
});

test('a local score replaces the fetched one of its series', () => {
  const write = {
    body: { ...buildPosition(1, 1), score: 101, innerTens: 4 },
    syncState: 'pending',
  };

  const [athlete] = applyLocalScores([buildSheetAthlete(1, { scores: [100] })], [write]);

  expect(athlete.scores).toEqual([{ series: 1, score: 101, innerTens: 4, syncState: 'pending' }]);
});

test('a refused score does not replace the fetched one', () => {
  const write = { body: { ...buildPosition(1, 1), score: 101 }, syncState: 'failed' };

  const [athlete] = applyLocalScores([buildSheetAthlete(1, { scores: [100] })], [write]);

  expect(getTotal(athlete)).toBe(100);
});

test('the total is exact and deducts penalties', () => {
  const athlete = buildSheetAthlete(1, {
    scores: [104.1, 103.8],
    penalties: [{ series: 2, points: 2 }],
  });

  expect(getTotal(athlete)).toBe(205.9);
});
