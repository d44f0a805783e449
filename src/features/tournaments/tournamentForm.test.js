import { CLUB } from '../../../test/fixtures/session';
import { buildTournament } from '../../../test/fixtures/tournaments';
import {
  addDivision,
  buildTournamentSchema,
  shiftDependentDates,
  toFormValues,
  toRequestBody,
} from './tournamentForm';

const buildRequestBody = (overrides, club = CLUB) => {
  const values = { ...toFormValues(buildTournament(), club), ...overrides };
  return toRequestBody(buildTournamentSchema(club).validateSync(values), club);
};

test('reads the deadline in the time zone of the club', () => {
  const club = { ...CLUB, timezone: 'America/New_York' };

  const body = buildRequestBody(
    { registrationDeadline: '2027-03-01', deadlineTime: '20:00' },
    club,
  );

  expect(body.registrationDeadline).toBe('2027-03-02T01:00:00.000Z');
});

test('sends a fee of 1,050 yen as 1050', () => {
  const club = { ...CLUB, currency: 'JPY', currencyDigits: 0 };

  expect(buildRequestBody({ fee: '1050' }, club).feeCents).toBe(1050);
});

test('includes a division that was typed but not added', () => {
  const body = buildRequestBody({ divisions: ['Women'], newDivision: ' Para ' });

  expect(body.divisions).toEqual(['Women', 'Para']);
});

test('rejects a last day before the first day', () => {
  expect(() => buildRequestBody({ endDate: '2100-03-05' })).toThrow(/first day or a later one/);
});

test.each(['women', '  '])('addDivision ignores %j', text => {
  expect(addDivision(['Women'], text)).toEqual(['Women']);
});

test.each([
  ['2027-03-13', { endDate: '2027-03-14', registrationDeadline: '2027-03-10' }],
  ['2027-02-02', { endDate: '2027-02-03', registrationDeadline: '2027-02-01' }],
  ['2027-01-09', { endDate: '2027-01-10', registrationDeadline: '2027-01-06' }],
])('moving the first day to %s on 1 February shifts the other dates', (startDate, expected) => {
  const values = { startDate, endDate: '2027-03-07', registrationDeadline: '2027-03-03' };

  expect(shiftDependentDates(values, '2027-03-06', '2027-02-01')).toEqual(expected);
});
