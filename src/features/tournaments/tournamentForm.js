import moment from 'moment-timezone';
import { addToDate, getToday, toClockTime, toDate, toInstant } from '../../utils/dates';
import { formatMoneyInput, toCents } from '../../utils/money';
import {
  buildMessage,
  buildMoneySchema,
  buildNameSchema,
  buildNumberSchema,
  buildUrlSchema,
  yup,
} from '../../utils/validation';

export const MAX_SERIES_COUNT = 12;
export const MAX_DIVISION_LENGTH = 40;
const MAX_DIVISION_COUNT = 30;
const MAX_CAPACITY = 5000;
const MAX_VENUE_LENGTH = 200;
const MAX_DESCRIPTION_LENGTH = 4000;
const DEFAULT_LEAD_DAYS = 28;

export const buildTournamentSchema = club =>
  yup.object({
    name: buildNameSchema(),
    venue: yup.string().trim().required().max(MAX_VENUE_LENGTH),
    description: yup.string().trim().max(MAX_DESCRIPTION_LENGTH),
    endDate: yup
      .string()
      .test(
        'order',
        buildMessage('tournaments:errors.invalid_tournament_dates'),
        (endDate, { parent }) => endDate >= parent.startDate,
      ),
    divisions: yup.array().max(MAX_DIVISION_COUNT),
    fee: buildMoneySchema(club),
    capacity: buildNumberSchema().required().integer().min(1).max(MAX_CAPACITY),
    streamUrl: buildUrlSchema(),
  });

export const buildDefaultTournament = club => {
  const startDate = addToDate(getToday(club.timezone), DEFAULT_LEAD_DAYS);
  return {
    name: '',
    venue: club.name,
    description: '',
    startDate,
    endDate: startDate,
    discipline: 'air_rifle_10m',
    format: 'ranking',
    seriesCount: 6,
    tieBreak: 'inner_tens',
    divisions: [],
    feeCents: 0,
    capacity: 48,
    registrationDeadline: toInstant(addToDate(startDate, -1), '23:59', club.timezone),
    streamUrl: null,
  };
};

export const toFormValues = (tournament, club) => ({
  name: tournament.name,
  venue: tournament.venue,
  description: tournament.description,
  startDate: tournament.startDate,
  endDate: tournament.endDate,
  discipline: tournament.discipline,
  format: tournament.format,
  seriesCount: tournament.seriesCount,
  tieBreak: tournament.tieBreak,
  divisions: tournament.divisions,
  newDivision: '',
  fee: formatMoneyInput(tournament.feeCents, club),
  capacity: String(tournament.capacity),
  registrationDeadline: toDate(tournament.registrationDeadline, club.timezone),
  deadlineTime: toClockTime(tournament.registrationDeadline, club.timezone),
  streamUrl: tournament.streamUrl ?? '',
});

/** Ignores a blank name, and a name that differs from an existing one only in case. */
export const addDivision = (divisions, text) => {
  const name = text.trim();
  const isKnown = divisions.some(division => division.toLowerCase() === name.toLowerCase());
  return name && !isKnown ? [...divisions, name] : divisions;
};

export const toRequestBody = ({ newDivision, fee, deadlineTime, ...values }, club) => ({
  ...values,
  divisions: addDivision(values.divisions, newDivision),
  feeCents: toCents(fee, club),
  registrationDeadline: toInstant(values.registrationDeadline, deadlineTime, club.timezone),
  streamUrl: values.streamUrl || null,
});

/**
 * Moves the last day and the deadline along with the first day. The deadline of a tournament that
 * is still to come does not move into the past.
 */
export const shiftDependentDates = (values, previousStartDate, today) => {
  const offsetDays = moment.utc(values.startDate).diff(moment.utc(previousStartDate), 'days');
  const deadline = addToDate(values.registrationDeadline, offsetDays);
  return {
    endDate: addToDate(values.endDate, offsetDays),
    registrationDeadline: deadline < today && values.startDate >= today ? today : deadline,
  };
};
