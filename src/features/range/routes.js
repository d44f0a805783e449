import LaneFormScreen from './screens/LaneFormScreen';
import RangeScreen from './screens/RangeScreen';

export default {
  club: {
    Range: { screen: RangeScreen, linking: 'range' },
    LaneForm: { screen: LaneFormScreen, linking: 'range/lane-form' },
  },
};
