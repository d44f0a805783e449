import { listLaneNames, suggestLaneName } from './laneNames';

test.each([
  ['Finals hall', 1, ['Finals hall']],
  ['Lane 9', 2, ['Lane 9', 'Lane 10']],
  ['Lane', 2, ['Lane 1', 'Lane 2']],
  ['10 m A08', 2, ['10 m A08', '10 m A09']],
])('numbers %p for %i lanes', (firstName, count, expected) => {
  expect(listLaneNames(firstName, count)).toEqual(expected);
});

test('suggests the name after the last numbered lane', () => {
  expect(suggestLaneName([{ name: 'Lane 20' }, { name: 'Tunnel' }])).toBe('Lane 21');
});
