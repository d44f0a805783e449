export const MIN_QUALIFIER_COUNT = 2;
export const MAX_QUALIFIER_COUNT = 256;

/** The standings rows that can qualify, in the order that the server seeds them by default. */
export const listCandidates = rows => {
  const eligibleRows = rows.filter(
    row => !row.isOutOfCompetition && !['dns', 'dsq'].includes(row.status),
  );
  const rankedRows = eligibleRows.filter(row => row.rank !== null);
  return rankedRows.length > 0 ? rankedRows : eligibleRows;
};

/** Adds each candidate's `seed`, which is null for those who do not qualify. */
export const assignSeeds = (candidates, { qualifierCount, isPerDivision }) => {
  const countsByDivision = new Map();
  return candidates.map(candidate => {
    const division = isPerDivision ? candidate.division : null;
    const seed = (countsByDivision.get(division) ?? 0) + 1;
    countsByDivision.set(division, seed);
    const hasBracket = !isPerDivision || division !== null;
    return { ...candidate, seed: hasBracket && seed <= qualifierCount ? seed : null };
  });
};

export const moveItem = (items, fromIndex, toIndex) => {
  const otherItems = items.filter((_, index) => index !== fromIndex);
  return [...otherItems.slice(0, toIndex), items[fromIndex], ...otherItems.slice(toIndex)];
};
