// A "period" is `{startMs, endMs}`. A "row" is one `slot` with its period and position.
import { formatTime } from '../../../utils/dates';

export const CELL_HEIGHT = 46;
export const CELL_GAP = 6;
export const MIN_COLUMN_WIDTH = 78;
// Separates two opening periods of one day.
const CLOSED_GAP = 22;

export const toPeriod = ({ start, end }) => ({
  startMs: Date.parse(start),
  endMs: Date.parse(end),
});

export const isOverlapping = (first, second) =>
  first.startMs < second.endMs && second.startMs < first.endMs;

export const buildRows = (slots, timezone) => {
  const rows = [];
  slots.forEach(slot => {
    const period = toPeriod(slot);
    const previousRow = rows.at(-1);
    const gap = previousRow?.endMs === period.startMs ? CELL_GAP : CLOSED_GAP;
    const top = previousRow ? previousRow.top + CELL_HEIGHT + gap : 0;
    rows.push({ ...period, slot, top, label: formatTime(slot.start, timezone) });
  });
  return rows;
};

/** The `{top, height}` of a cell that spans the consecutive `rows`. */
export const getFrame = rows => ({
  top: rows[0].top,
  height: rows.at(-1).top + CELL_HEIGHT - rows[0].top,
});

export const listFreeRows = (rows, reservations) => {
  const periods = reservations.map(toPeriod);
  return rows.filter(row => !periods.some(period => isOverlapping(period, row)));
};

/** Lists `{reservation, rows}`. A row that two reservations share goes to the earlier one. */
export const listSpans = (rows, reservations) => {
  const periods = reservations.map(toPeriod);
  const ownerIndexes = rows.map(row => periods.findIndex(period => isOverlapping(period, row)));
  return reservations
    .map((reservation, index) => ({
      reservation,
      rows: rows.filter((_, rowIndex) => ownerIndexes[rowIndex] === index),
    }))
    .filter(span => span.rows.length > 0);
};
