// A selection is `{laneId, startMs, endMs}`: consecutive slots of one lane, or null.
import { listFreeRows } from './grid/layout';

/** Pressing a neighbouring slot extends the selection, and pressing a selected one shortens it. */
export const toggleSlot = (selection, laneId, { startMs, endMs }) => {
  if (selection?.laneId !== laneId || endMs < selection.startMs || startMs > selection.endMs) {
    return { laneId, startMs, endMs };
  }
  if (endMs === selection.startMs) {
    return { ...selection, startMs };
  }
  if (startMs === selection.endMs) {
    return { ...selection, endMs };
  }
  if (startMs > selection.startMs) {
    return { ...selection, endMs: startMs };
  }
  return endMs < selection.endMs ? { ...selection, startMs: endMs } : null;
};

export const isRowSelected = (selection, row) =>
  Boolean(selection) && selection.startMs <= row.startMs && row.endMs <= selection.endMs;

export const isWaiverReason = reason => reason.code.startsWith('waiver_');

/** Waivers apply to the whole range, so only the other reasons grey out a lane. */
export const findLaneReason = lane =>
  lane.ineligibilityReasons.find(reason => !isWaiverReason(reason));

/** Adds `lane` and `priceCents`, or returns null if the selection can no longer be booked. */
export const resolveSelection = (selection, lanes, rows) => {
  const lane = lanes.find(({ id }) => id === selection?.laneId);
  if (!lane || findLaneReason(lane)) {
    return null;
  }
  const selectedRows = rows.filter(row => isRowSelected(selection, row));
  const isBookable =
    selectedRows[0]?.startMs === selection.startMs &&
    listFreeRows(selectedRows, lane.reservations).length === selectedRows.length;
  return isBookable
    ? { ...selection, lane, priceCents: lane.feeCents * selectedRows.length }
    : null;
};
