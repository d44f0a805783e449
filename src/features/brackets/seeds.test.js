import { buildStandingRow } from '../../../test/fixtures/results';
import { assignSeeds, listCandidates, moveItem } from './seeds';

test.each([{ isOutOfCompetition: true }, { status: 'dsq' }, { rank: null }])(
  'a row with %j is no candidate beside a ranked one',
  values => {
    expect(listCandidates([buildStandingRow(values), buildStandingRow()])).toEqual([
      buildStandingRow(),
    ]);
  },
);

test('everyone is a candidate while nobody has a rank', () => {
  expect(listCandidates([buildStandingRow({ rank: null })])).toHaveLength(1);
});

test.each([
  [false, [1, 2, null, null, null]],
  [true, [1, 1, null, 2, null]],
])('with isPerDivision=%s the seeds are %j', (isPerDivision, expectedSeeds) => {
  const candidates = ['Men', 'Women', null, 'Men', 'Men'].map(division => ({ division }));

  const seeded = assignSeeds(candidates, { qualifierCount: 2, isPerDivision });

  expect(seeded.map(candidate => candidate.seed)).toEqual(expectedSeeds);
});

test.each([
  [2, 0, ['c', 'a', 'b']],
  [0, 2, ['b', 'c', 'a']],
])('moves an item from index %i to index %i', (fromIndex, toIndex, expectedItems) => {
  expect(moveItem(['a', 'b', 'c'], fromIndex, toIndex)).toEqual(expectedItems);
});
