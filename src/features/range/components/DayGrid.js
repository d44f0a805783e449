import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipBar, DarkCard, Gutter, StatStrip } from '../../../components';
import { formatNumber, formatPercent } from '../../../utils/numbers';
import { filterByDistance } from '../../bookings/distances';
import LaneGrid from '../../bookings/grid/LaneGrid';
import { buildRows } from '../../bookings/grid/layout';
import { useCurrentClub } from '../../clubs/hooks';
import BlockActionSheet from './BlockActionSheet';
import DayBookingSheet from './DayBookingSheet';
import DayLane from './DayLane';

// The rows that fit under the day's figures on a small phone.
const FIRST_SCREEN_ROW_COUNT = 4;

/** Later in the day, the grid opens at the slot before the current one. */
const getInitialRowTop = rows => {
  const currentIndex = rows.findIndex(row => row.endMs > Date.now());
  return currentIndex >= FIRST_SCREEN_ROW_COUNT ? rows[currentIndex - 1].top : 0;
};

/** @param {{day: import('../../../api/generated/types').RangeDay}} props */
const DayGrid = ({ day, date, distance, onDistanceChange, onOpenSlot }) => {
  const { t } = useTranslation('range');
  const navigation = useNavigation();
  const { timezone } = useCurrentClub();
  const [selection, setSelection] = useState(null);
  const rows = useMemo(() => buildRows(day.slots, timezone), [day.slots, timezone]);
  const [initialRowTop] = useState(() => getInitialRowTop(rows));
  const filter = filterByDistance(day.lanes, distance);

  const openEntry = useCallback(
    (lane, entry) =>
      ['relay', 'match'].includes(entry.kind)
        ? navigation.navigate('TournamentDetail', { tournamentId: entry.ownerId })
        : setSelection({ lane, entry }),
    [navigation],
  );
  const closeSheet = () => setSelection(null);

  const header = (
    <Gutter>
      <DarkCard>
        <StatStrip
          stats={[
            {
              label: t('day.occupancy'),
              value: formatPercent(day.occupancy),
              color: 'accentText',
            },
            { label: t('day.bookings'), value: formatNumber(day.bookingCount) },
            { label: t('day.noShows'), value: formatNumber(day.noShowCount) },
          ]}
        />
      </DarkCard>
    </Gutter>
  );

  return (
    <>
      {filter.options.length > 1 && (
        <ChipBar options={filter.options} value={filter.distance} onChange={onDistanceChange} />
      )}
      <LaneGrid
        key={filter.distance}
        lanes={filter.lanes}
        rows={rows}
        header={header}
        initialRowTop={initialRowTop}
        renderLane={lane => (
          <DayLane lane={lane} rows={rows} onOpenEntry={openEntry} onOpenSlot={onOpenSlot} />
        )}
      />
      {selection?.entry.kind === 'booking' && (
        <DayBookingSheet {...selection} onClose={closeSheet} />
      )}
      {selection?.entry.kind === 'block' && (
        <BlockActionSheet
          blockId={selection.entry.ownerId}
          title={selection.entry.title}
          date={date}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

export default DayGrid;
