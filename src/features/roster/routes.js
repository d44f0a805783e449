import AthleteDetailScreen from './screens/AthleteDetailScreen';
import AttendanceHistoryScreen from './screens/AttendanceHistoryScreen';
import GroupFormScreen from './screens/GroupFormScreen';
import RollCallScreen from './screens/RollCallScreen';

export default {
  club: {
    AthleteDetail: { screen: AthleteDetailScreen, linking: 'athletes/:userId' },
    GroupForm: { screen: GroupFormScreen, linking: 'group-form' },
    RollCall: { screen: RollCallScreen, linking: 'groups/:groupId/roll-call' },
    AttendanceHistory: { screen: AttendanceHistoryScreen, linking: 'groups/:groupId/attendance' },
  },
};
