import BookingDetailScreen from './screens/BookingDetailScreen';
import BookingListScreen from './screens/BookingListScreen';
import BookLaneScreen from './screens/BookLaneScreen';

export default {
  tabs: { Lanes: { screen: BookingListScreen, linking: 'lanes' } },
  club: {
    BookLane: { screen: BookLaneScreen, linking: 'book-lane' },
    BookingDetail: { screen: BookingDetailScreen, linking: 'bookings/:bookingId' },
  },
};
