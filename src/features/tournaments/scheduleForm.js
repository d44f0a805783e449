import { toInstant } from '../../utils/dates';
import { buildMessage, yup } from '../../utils/validation';

export const MAX_WINDOW_COUNT = 60;
export const DURATION_RANGE_MINUTES = { min: 10, max: 480, step: 5 };
export const CHANGEOVER_RANGE_MINUTES = { min: 0, max: 240, step: 5 };
const PREPARATION_MINUTES = 15;
const DEFAULT_MATCH_MINUTES = 60;
const DEFAULT_CHANGEOVER_MINUTES = 15;

export const scheduleSchema = yup.object({
  laneIds: yup.array().min(1, buildMessage('range:lanes.noneSelected')),
  windows: yup.array(
    yup.object({
      endsAt: yup
        .string()
        .test(
          'order',
          buildMessage('tournaments:scheduleForm.endBeforeStart'),
          (endsAt, { parent }) => endsAt > parent.startsAt,
        ),
    }),
  ),
});

/** A lane or a discipline without a distance suits any other. */
export const listSuitableLanes = (lanes, discipline) =>
  lanes.filter(
    ({ distanceMeters }) =>
      !distanceMeters ||
      !discipline?.distanceMeters ||
      distanceMeters === discipline.distanceMeters,
  );

/** The discipline's match time, scaled to `seriesCount`, plus preparation and sighting. */
export const getDefaultDurationMinutes = (discipline, seriesCount) => {
  const { step } = DURATION_RANGE_MINUTES;
  const matchMinutes = discipline?.durationMinutes
    ? (discipline.durationMinutes * seriesCount) / discipline.defaultSeriesCount
    : DEFAULT_MATCH_MINUTES;
  return Math.ceil(matchMinutes / step) * step + PREPARATION_MINUTES;
};

export const buildScheduleDefaults = (tournament, discipline, lanes) => ({
  laneIds: lanes.filter(lane => lane.isActive).map(lane => lane.id),
  windows: [...new Set([tournament.startDate, tournament.endDate])].map(date => ({
    date,
    startsAt: '09:00',
    endsAt: '18:00',
  })),
  durationMinutes: getDefaultDurationMinutes(discipline, tournament.seriesCount),
  changeoverMinutes: DEFAULT_CHANGEOVER_MINUTES,
});

export const toScheduleRequest = (values, timezone) => ({
  ...values,
  windows: values.windows.map(({ date, startsAt, endsAt }) => ({
    start: toInstant(date, startsAt, timezone),
    end: toInstant(date, endsAt, timezone),
  })),
});
