export const PODIUM_RANK_COUNT = 3;

export const isOnPodium = ({ rank }) => rank !== null && rank <= PODIUM_RANK_COUNT;

export const countSeries = row => row.seriesScores.filter(score => score !== null).length;

export const getAverage = row => (row.total === null ? null : row.total / countSeries(row));

/** The rows of `division` with their ranks within it, or all rows when it is null. */
export const filterByDivision = (rows, division) =>
  division === null
    ? rows
    : rows
        .filter(row => row.division === division)
        .map(row => ({ ...row, rank: row.divisionRank, tieDecision: row.divisionTieDecision }));

/** `own`, `child` or `followed` for an athlete whom the viewer cares about, else undefined. */
export const findViewerRelation = (tournament, userId) =>
  tournament.viewerEntries.find(entry => entry.user.id === userId)?.relation;
