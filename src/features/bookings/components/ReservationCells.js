import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import GridCell from '../grid/GridCell';
import { getFrame } from '../grid/layout';

/** @param {{reservation: import('../../../api/generated/types').GridReservation}} props */
const ReservationCells = ({ laneName, reservation, rows }) => {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();

  const renderCell = (cellRows, text, variant, onPress) => (
    <GridCell
      key={cellRows[0].startMs}
      variant={variant}
      frame={getFrame(cellRows)}
      text={text}
      aria-label={`${laneName}, ${cellRows[0].label}, ${text}`}
      onPress={onPress}
    />
  );

  if (reservation.isOwn) {
    return renderCell(rows, t('grid.own'), 'booking', () =>
      navigation.navigate('BookingDetail', { bookingId: reservation.bookingId }),
    );
  }
  if (reservation.kind === 'booking') {
    return rows.map(row => renderCell([row], t('grid.booked'), 'unavailable'));
  }
  const variant = reservation.kind === 'block' ? 'unavailable' : 'tournament';
  return renderCell(rows, reservation.title, variant);
};

export default ReservationCells;
