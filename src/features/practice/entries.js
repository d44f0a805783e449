// An entry is a shot, or a series that was entered as a total. A `slot` locates one as
// `{seriesIndex, shotIndex}`. The functions that change a session return a new one.
import { v4 as generateUuid } from 'uuid';
import { sumScores } from '../disciplines/scores';

export const SHOTS_PER_SERIES = 10;
export const MAX_SERIES_COUNT = 12;

/** `values` has at least `userId`, `discipline`, `date` and `seriesCount`. */
export const createSession = values => ({
  id: generateUuid(),
  status: 'ongoing',
  series: [],
  notes: '',
  laneId: null,
  ...values,
});

const buildSeries = shots => ({
  score: sumScores(shots.map(shot => shot.score)),
  innerTens: shots.filter(shot => shot.isInnerTen).length,
  shots,
});

export const splitIntoSeries = shots =>
  Array.from({ length: Math.ceil(shots.length / SHOTS_PER_SERIES) }, (_, index) =>
    buildSeries(shots.slice(index * SHOTS_PER_SERIES, (index + 1) * SHOTS_PER_SERIES)),
  );

export const countShots = series => series.shots.length || SHOTS_PER_SERIES;

export const findShot = (session, { seriesIndex, shotIndex }) =>
  session.series[seriesIndex]?.shots[shotIndex];

/** The slot of the next entry, or null when every planned series is full. */
export const findNextSlot = ({ series, seriesCount }) => {
  const seriesIndex = series.findIndex(entry => countShots(entry) < SHOTS_PER_SERIES);
  if (seriesIndex >= 0) {
    return { seriesIndex, shotIndex: series[seriesIndex].shots.length };
  }
  return series.length < seriesCount ? { seriesIndex: series.length, shotIndex: 0 } : null;
};

/** A null `replacement` removes the series. */
const replaceSeries = (session, seriesIndex, replacement) => {
  const series = [...session.series];
  series[seriesIndex] = replacement;
  return { ...session, series: series.filter(Boolean) };
};

export const setSeriesTotal = (session, { seriesIndex }, { score, innerTens }) =>
  replaceSeries(session, seriesIndex, { score, innerTens, shots: [] });

export const setShot = (session, { seriesIndex, shotIndex }, shot) => {
  const shots = [...(session.series[seriesIndex]?.shots ?? [])];
  shots[shotIndex] = shot;
  return replaceSeries(session, seriesIndex, buildSeries(shots));
};

export const removeEntry = (session, { seriesIndex, shotIndex }) => {
  const shots = session.series[seriesIndex].shots.filter((_, index) => index !== shotIndex);
  return replaceSeries(session, seriesIndex, shots.length > 0 ? buildSeries(shots) : null);
};

export const removeLastEntry = session =>
  removeEntry(session, {
    seriesIndex: session.series.length - 1,
    shotIndex: session.series.at(-1).shots.length - 1,
  });
