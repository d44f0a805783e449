import { StyleSheet } from 'react-native';
import { GoldSurface, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatDay, formatTimeRange, toDate } from '../../../utils/dates';
import { useCurrentClub } from '../../clubs/hooks';
import { formatLane } from '../distances';

/** @param {{booking: import('../../../api/generated/types').Booking}} props */
const BookingHero = ({ booking }) => {
  const { timezone } = useCurrentClub();
  return (
    <GoldSurface ringSize={220} style={styles.hero}>
      <Text variant="label" color="onAccent">
        {formatDay(toDate(booking.start, timezone), timezone)}
      </Text>
      <Text variant="display" color="onAccent" style={styles.time}>
        {formatTimeRange(booking.start, booking.end, timezone)}
      </Text>
      <Text variant="subheading" color="onAccent">
        {formatLane(booking.lane)}
      </Text>
    </GoldSurface>
  );
};

const styles = StyleSheet.create({
  hero: { gap: 2, padding: spacing.lg, paddingVertical: 20 },
  time: { fontSize: 32, lineHeight: 40 },
});

export default BookingHero;
