import { matchesSearch } from './athleteSearch';

// A "group" is a relay, by its number, or the entries without a lane.
export const UNASSIGNED_GROUP = 0;

/** Lists `{id, group, entry, laneName}` for every lane and every entry without one. */
export const listScheduleRows = ({ relays, unassignedEntries }) => [
  ...relays.flatMap(relay =>
    relay.assignments.map(assignment => ({ ...assignment, group: relay.number })),
  ),
  ...unassignedEntries.map(entry => ({
    id: entry.id,
    group: UNASSIGNED_GROUP,
    entry,
    laneName: null,
  })),
];

export const searchScheduleRows = (rows, search) =>
  rows.filter(({ entry }) => entry && matchesSearch(entry, search));

/** The group of the viewer's athlete, else the current or next relay, else the first group. */
export const getInitialGroup = (schedule, athleteIds, now) => {
  const rows = listScheduleRows(schedule);
  return (
    rows.find(({ entry }) => athleteIds.includes(entry?.userId))?.group ??
    schedule.relays.find(relay => Date.parse(relay.end) > now)?.number ??
    rows[0]?.group
  );
};
