import CheckInDeskScreen from './screens/CheckInDeskScreen';
import RangeLogScreen from './screens/RangeLogScreen';
import RangePassScreen from './screens/RangePassScreen';

export default {
  club: {
    CheckInDesk: { screen: CheckInDeskScreen, linking: 'check-in/:userId?' },
    RangeLog: { screen: RangeLogScreen, linking: 'range-log' },
    RangePass: { screen: RangePassScreen, linking: 'range-pass' },
  },
};
