import { useCallback, useMemo, useState } from 'react';
import { ChipBar, Gutter } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import EligibilityNotice from '../../waivers/components/EligibilityNotice';
import { filterByDistance } from '../distances';
import LaneGrid from '../grid/LaneGrid';
import { findLaneReason, isWaiverReason, resolveSelection, toggleSlot } from '../selection';
import useSubmitBooking from '../useSubmitBooking';
import BookableLane from './BookableLane';
import PriceBar from './PriceBar';
import RestrictedLane from './RestrictedLane';

/** @param {{lanes: import('../../../api/generated/types').LaneAvailability[]}} props */
const SlotPicker = ({ lanes, rows, athleteId, initialSelection, distance, onDistanceChange }) => {
  const { haptics } = useServices();
  const [draft, setDraft] = useState(initialSelection);
  const [submitBooking, isSubmitting] = useSubmitBooking(athleteId);
  const initialLane = lanes.find(lane => lane.id === initialSelection?.laneId);
  const preferredDistance = distance === undefined ? initialLane?.distanceMeters : distance;
  const filter = useMemo(
    () => filterByDistance(lanes, preferredDistance),
    [lanes, preferredDistance],
  );
  const selection = resolveSelection(draft, filter.lanes, rows);
  const waiverReasons = lanes[0].ineligibilityReasons.filter(isWaiverReason);

  const handleToggleSlot = useCallback(
    (laneId, row) => {
      haptics.playKeyPress();
      setDraft(previousDraft => toggleSlot(previousDraft, laneId, row));
    },
    [haptics],
  );

  // A selection that was taken meanwhile must not be extended by the next press.
  if (draft && !selection) {
    setDraft(null);
  }

  const renderLane = lane => {
    const reason = findLaneReason(lane);
    return reason ? (
      <RestrictedLane laneName={lane.name} rows={rows} reason={reason} athleteId={athleteId} />
    ) : (
      <BookableLane
        lane={lane}
        rows={rows}
        selection={draft?.laneId === lane.id ? draft : null}
        onToggleSlot={handleToggleSlot}
      />
    );
  };

  return (
    <>
      {filter.options.length > 1 && (
        <ChipBar options={filter.options} value={filter.distance} onChange={onDistanceChange} />
      )}
      <LaneGrid
        key={filter.distance}
        lanes={filter.lanes}
        rows={rows}
        renderLane={renderLane}
        initialLaneIndex={Math.max(0, filter.lanes.indexOf(initialLane))}
        header={
          waiverReasons.length > 0 && (
            <Gutter>
              <EligibilityNotice reasons={waiverReasons} athleteId={athleteId} />
            </Gutter>
          )
        }
      />
      <PriceBar
        selection={selection}
        isWaiverMissing={waiverReasons.length > 0}
        isBusy={isSubmitting}
        onSubmit={() => submitBooking(selection)}
      />
    </>
  );
};

export default SlotPicker;
