import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import GridCell from '../../bookings/grid/GridCell';
import { getFrame, listFreeRows, listSpans } from '../../bookings/grid/layout';
import DayEntryCell from './DayEntryCell';

const isNoShow = entry => entry.bookingStatus === 'noshow';

/** @param {{lane: import('../../../api/generated/types').RangeDayLane}} props */
const DayLane = ({ lane, rows, onOpenEntry, onOpenSlot }) => {
  const { t } = useTranslation('range');
  // A no-show's time can be booked again, and then the new booking takes the cells.
  const entries = [...lane.entries].sort((first, second) => isNoShow(first) - isNoShow(second));

  const renderFreeCell = row =>
    lane.isActive && row.slot.isBookable ? (
      <GridCell
        key={row.startMs}
        variant="vacant"
        frame={getFrame([row])}
        icon="plus"
        aria-label={`${lane.name}, ${row.label}, ${t('day.bookForMember')}`}
        onPress={() => onOpenSlot({ laneId: lane.id, startMs: row.startMs, endMs: row.endMs })}
      />
    ) : (
      <GridCell key={row.startMs} aria-hidden variant="vacant" frame={getFrame([row])} />
    );

  return (
    <>
      {listFreeRows(rows, entries).map(renderFreeCell)}
      {listSpans(rows, entries).map(span => (
        <DayEntryCell
          key={span.rows[0].startMs}
          laneName={lane.name}
          entry={span.reservation}
          rows={span.rows}
          onPress={() => onOpenEntry(lane, span.reservation)}
        />
      ))}
    </>
  );
};

export default memo(DayLane);
