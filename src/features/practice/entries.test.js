import {
  buildPracticeSession,
  buildSeriesTotals,
  buildShot,
} from '../../../test/fixtures/practice';
import { findNextSlot, removeEntry, removeLastEntry, setShot, splitIntoSeries } from './entries';

const buildSessionWithShots = count =>
  buildPracticeSession({
    seriesCount: 2,
    series: splitIntoSeries(Array(count).fill(buildShot(10.1))),
  });

test.each([
  [0, { seriesIndex: 0, shotIndex: 0 }],
  [9, { seriesIndex: 0, shotIndex: 9 }],
  [10, { seriesIndex: 1, shotIndex: 0 }],
  [20, null],
])('after %p of 20 shots the next slot is %p', (count, expected) => {
  expect(findNextSlot(buildSessionWithShots(count))).toEqual(expected);
});

test('a series total fills its series', () => {
  const session = buildPracticeSession({ series: buildSeriesTotals(103) });

  expect(findNextSlot(session)).toEqual({ seriesIndex: 1, shotIndex: 0 });
});

test('correcting a shot updates the score and inner tens of its series', () => {
  const shot = buildShot(10.9, { isInnerTen: true });

  const { series } = setShot(buildSessionWithShots(3), { seriesIndex: 0, shotIndex: 1 }, shot);

  expect(series).toMatchObject([{ score: 31.1, innerTens: 1 }]);
});

test('removing a shot reopens its series', () => {
  const session = removeEntry(buildSessionWithShots(15), { seriesIndex: 0, shotIndex: 3 });

  expect(findNextSlot(session)).toEqual({ seriesIndex: 0, shotIndex: 9 });
});

test('removing the only shot of a series removes the series', () => {
  expect(removeLastEntry(buildSessionWithShots(11)).series).toHaveLength(1);
});

test('removeLastEntry removes a whole series total', () => {
  const session = buildPracticeSession({ series: buildSeriesTotals(103, 104) });

  expect(removeLastEntry(session).series).toEqual(buildSeriesTotals(103));
});
