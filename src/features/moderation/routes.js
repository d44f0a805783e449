import BlockedPeopleScreen from './screens/BlockedPeopleScreen';
import ModerationQueueScreen from './screens/ModerationQueueScreen';
import ReportContentScreen from './screens/ReportContentScreen';

export default {
  club: {
    ReportContent: { screen: ReportContentScreen, linking: 'report-content' },
    ModerationQueue: { screen: ModerationQueueScreen, linking: 'moderation' },
  },
  account: {
    BlockedPeople: { screen: BlockedPeopleScreen, linking: 'blocked-people' },
  },
};
