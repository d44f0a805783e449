import { sumScores } from '../disciplines/scores';

// A "position" is the `{userId, series}` that the keypad writes to.

export const findScore = (athlete, series) => athlete.scores.find(score => score.series === series);

// A refused write stays queued until it is discarded, and must not hide the score that counts.
const hidesCountedScore = (syncState, score) =>
  syncState === 'failed' && score !== undefined && score.syncState !== 'failed';

/** Returns `athletes` with the scores of `useLocalWrites` in place of the server's. */
export const applyLocalScores = (athletes, writes) => {
  const athletesById = new Map(athletes.map(athlete => [athlete.userId, athlete]));
  writes.forEach(({ body: { userId, series, score, innerTens }, syncState }) => {
    const athlete = athletesById.get(userId);
    if (athlete && !hidesCountedScore(syncState, findScore(athlete, series))) {
      const otherScores = athlete.scores.filter(other => other.series !== series);
      const scores = [...otherScores, { series, score, innerTens, syncState }];
      athletesById.set(userId, { ...athlete, scores });
    }
  });
  return [...athletesById.values()];
};

/** The sum of the series after penalties, or null without any score. */
export const getTotal = ({ scores, penalties }) => {
  const netScores = scores.map(({ series, score }) => {
    const deductions = penalties.filter(penalty => penalty.series === series);
    return Math.max(0, sumScores([score, ...deductions.map(penalty => -penalty.points)]));
  });
  return scores.length > 0 ? sumScores(netScores) : null;
};

export const listSeriesNumbers = seriesCount =>
  Array.from({ length: seriesCount }, (_, index) => index + 1);

/** The athlete's first series without a score, or else the last one. */
export const getOpenPosition = (athlete, seriesCount) => ({
  userId: athlete.userId,
  series: listSeriesNumbers(seriesCount).find(series => !findScore(athlete, series)) ?? seriesCount,
});

const needsScore = (athlete, seriesCount) => !athlete.status && athlete.scores.length < seriesCount;

const listRelayAthletes = (athletes, { relayNumber }) =>
  athletes.filter(athlete => athlete.relayNumber === relayNumber);

/** The lane with the fewest series in the first incomplete relay; null when every score is in. */
export const findFirstPosition = (athletes, seriesCount) => {
  const openAthletes = athletes.filter(athlete => needsScore(athlete, seriesCount));
  if (openAthletes.length === 0) {
    return null;
  }
  const athlete = listRelayAthletes(openAthletes, openAthletes[0]).reduce((best, other) =>
    other.scores.length < best.scores.length ? other : best,
  );
  return getOpenPosition(athlete, seriesCount);
};

/** The position that follows once `position` has a score; null when every score is then in. */
export const findNextPosition = (athletes, position, { seriesCount, entryOrder }) => {
  const scoredAthletes = applyLocalScores(athletes, [{ body: position }]);
  const athlete = scoredAthletes.find(({ userId }) => userId === position.userId);
  const relayAthletes = listRelayAthletes(scoredAthletes, athlete);
  const startIndex = relayAthletes.indexOf(athlete) + (entryOrder === 'lane' ? 1 : 0);
  const nextAthlete = [...relayAthletes.slice(startIndex), ...relayAthletes].find(other =>
    needsScore(other, seriesCount),
  );
  return nextAthlete
    ? getOpenPosition(nextAthlete, seriesCount)
    : findFirstPosition(scoredAthletes, seriesCount);
};
