import BookingPolicyFormScreen from './screens/BookingPolicyFormScreen';
import LaneBlockFormScreen from './screens/LaneBlockFormScreen';
import LaneBlockListScreen from './screens/LaneBlockListScreen';
import LaneFormScreen from './screens/LaneFormScreen';
import OpeningHoursFormScreen from './screens/OpeningHoursFormScreen';
import RangeScreen from './screens/RangeScreen';

export default {
  club: {
    Range: { screen: RangeScreen, linking: 'range' },
    LaneForm: { screen: LaneFormScreen, linking: 'range/lane-form' },
    OpeningHoursForm: { screen: OpeningHoursFormScreen, linking: 'range/opening-hours' },
    BookingPolicyForm: { screen: BookingPolicyFormScreen, linking: 'range/policy' },
    LaneBlockList: { screen: LaneBlockListScreen, linking: 'range/blocks' },
    LaneBlockForm: { screen: LaneBlockFormScreen, linking: 'range/block-form' },
  },
};
