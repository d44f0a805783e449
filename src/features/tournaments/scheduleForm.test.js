import { AIR_RIFLE } from '../../../test/fixtures/disciplines';
import { getDefaultDurationMinutes, listSuitableLanes, toScheduleRequest } from './scheduleForm';

test.each([
  [6, 90],
  [4, 65],
])('%i air rifle series take %i minutes with preparation', (seriesCount, expected) => {
  expect(getDefaultDurationMinutes(AIR_RIFLE, seriesCount)).toBe(expected);
});

test('lanes of another distance are not suitable', () => {
  const lanes = [{ distanceMeters: 10 }, { distanceMeters: 50 }, { distanceMeters: null }];

  expect(listSuitableLanes(lanes, AIR_RIFLE)).toEqual([lanes[0], lanes[2]]);
});

test('windows keep their wall-clock time across a daylight saving change', () => {
  const windows = ['2027-11-06', '2027-11-07'].map(date => ({
    date,
    startsAt: '09:00',
    endsAt: '18:00',
  }));

  const request = toScheduleRequest({ windows }, 'America/New_York');

  expect(request.windows.map(({ start }) => start)).toEqual([
    '2027-11-06T13:00:00.000Z',
    '2027-11-07T14:00:00.000Z',
  ]);
});
