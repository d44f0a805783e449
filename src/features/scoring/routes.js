import ResultFormScreen from './screens/ResultFormScreen';
import ScoreEntryScreen from './screens/ScoreEntryScreen';
import ScoreHistoryScreen from './screens/ScoreHistoryScreen';
import ScoreImportScreen from './screens/ScoreImportScreen';

export default {
  club: {
    ScoreEntry: { screen: ScoreEntryScreen, linking: 'tournaments/:tournamentId/score-entry' },
    ScoreHistory: {
      screen: ScoreHistoryScreen,
      linking: 'tournaments/:tournamentId/score-history',
    },
    ScoreImport: { screen: ScoreImportScreen, linking: 'tournaments/:tournamentId/score-import' },
    ResultForm: { screen: ResultFormScreen, linking: 'tournaments/:tournamentId/results/:userId' },
  },
};
