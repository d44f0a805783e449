import EditPracticeScreen from './screens/EditPracticeScreen';
import ImportPracticeScreen from './screens/ImportPracticeScreen';
import PracticeEntryScreen from './screens/PracticeEntryScreen';
import PracticeListScreen from './screens/PracticeListScreen';
import PracticeSummaryScreen from './screens/PracticeSummaryScreen';
import StartPracticeScreen from './screens/StartPracticeScreen';

export default {
  club: {
    StartPractice: { screen: StartPracticeScreen, linking: 'start-practice' },
    ImportPractice: { screen: ImportPracticeScreen, linking: 'import-practice' },
    PracticeList: { screen: PracticeListScreen, linking: 'athletes/:userId/practice' },
    PracticeSummary: { screen: PracticeSummaryScreen, linking: 'practice-sessions/:sessionId' },
    EditPractice: { screen: EditPracticeScreen, linking: 'practice-sessions/:sessionId/edit' },
    PracticeEntry: {
      screen: PracticeEntryScreen,
      linking: 'practice-sessions/:sessionId/scores',
      // Dragging a shot must not go back. A swipe from the screen's edge still does.
      options: { fullScreenGestureEnabled: false },
    },
  },
};
