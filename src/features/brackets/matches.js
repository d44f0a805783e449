const BRONZE_SLOT = 2;

export const isBronzeMatch = match =>
  match.round === match.roundCount && match.slot === BRONZE_SLOT;

export const hasBothAthletes = match => Boolean(match.athleteAId && match.athleteBId);

/** The two sides of a match. `userId` is null for a bye and for an undecided opponent. */
export const listSides = match => [
  {
    userId: match.athleteAId,
    name: match.nameA,
    seed: match.seedA,
    score: match.scoreA,
    laneName: match.laneNameA,
  },
  {
    userId: match.athleteBId,
    name: match.nameB,
    seed: match.seedB,
    score: match.scoreB,
    laneName: match.laneNameB,
  },
];

/** The match that the winner advances to, and the bronze match after a semi-final. */
export const listNextMatches = (matches, match) =>
  matches.filter(
    other =>
      other.division === match.division &&
      other.round === match.round + 1 &&
      (other.slot === Math.ceil(match.slot / 2) || isBronzeMatch(other)),
  );

/** The decided matches that another winner of `match` would reopen. */
export const listDependentMatches = (matches, match) =>
  listNextMatches(matches, match)
    .filter(nextMatch => nextMatch.winnerId)
    .flatMap(nextMatch => [nextMatch, ...listDependentMatches(matches, nextMatch)]);

const updateMatch = (matches, matchId, values) =>
  matches.map(match => (match.id === matchId ? { ...match, ...values } : match));

const getAdvancingValues = (match, nextMatch, winnerId) => {
  const takesWinner = !isBronzeMatch(nextMatch);
  const side =
    winnerId && listSides(match).find(({ userId }) => (userId === winnerId) === takesWinner);
  const { userId = null, name = null, seed = null } = side ?? {};
  return match.slot % 2 === 1
    ? { athleteAId: userId, nameA: name, seedA: seed }
    : { athleteBId: userId, nameB: name, seedB: seed };
};

const setResult = (matches, match, { winnerId = null, scoreA = null, scoreB = null }) => {
  const scoredMatches = updateMatch(matches, match.id, { winnerId, scoreA, scoreB });
  if (winnerId === match.winnerId) {
    return scoredMatches;
  }
  return listNextMatches(matches, match).reduce((currentMatches, nextMatch) => {
    const reopenedMatches = setResult(currentMatches, nextMatch, {});
    return updateMatch(
      reopenedMatches,
      nextMatch.id,
      getAdvancingValues(match, nextMatch, winnerId),
    );
  }, scoredMatches);
};

/** Applies a queued result as the server will, so that later rounds can be scored offline. */
export const applyMatchResult = (matches, result) => {
  const match = matches.find(
    ({ id, athleteAId, athleteBId }) =>
      id === result.matchId && athleteAId === result.athleteAId && athleteBId === result.athleteBId,
  );
  return match ? setResult(matches, match, result) : matches;
};
