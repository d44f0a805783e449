import { useEffect, useMemo } from 'react';
import { ScrollContent } from '../../../components';
import useNow from '../../../utils/useNow';
import { useCurrentClub } from '../../clubs/hooks';
import { findNextOpenDate } from '../calendar';
import GridSkeleton from '../grid/GridSkeleton';
import { buildRows } from '../grid/layout';
import NoSlotsState from './NoSlotsState';
import SlotPicker from './SlotPicker';

const CLOCK_INTERVAL_MS = 30_000;

/**
 * The slots of `date` that can still be booked. If there are none and the user has not chosen the
 * date, it moves on to the next open one.
 *
 * @param {{availability: import('../../../api/generated/types').Availability}} props
 */
const BookingDay = ({ availability, date, isDateChosen, onDateChange, ...pickerProps }) => {
  const { timezone } = useCurrentClub();
  const now = useNow(CLOCK_INTERVAL_MS);
  const { slots, lanes } = availability;
  const pastSlotCount = slots.filter(slot => Date.parse(slot.bookableUntil) <= now).length;
  const rows = useMemo(
    () => buildRows(slots.slice(pastSlotCount), timezone),
    [slots, pastSlotCount, timezone],
  );
  const nextDate = !isDateChosen && rows.length === 0 && findNextOpenDate(date, availability);

  useEffect(() => {
    if (nextDate) {
      onDateChange(nextDate);
    }
  }, [nextDate, onDateChange]);

  if (nextDate) {
    return <GridSkeleton />;
  }
  if (rows.length === 0 || lanes.length === 0 || date > availability.lastBookableDate) {
    return (
      <ScrollContent>
        <NoSlotsState availability={availability} date={date} onDateChange={onDateChange} />
      </ScrollContent>
    );
  }
  return <SlotPicker lanes={lanes} rows={rows} {...pickerProps} />;
};

export default BookingDay;
