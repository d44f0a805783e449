import BracketFormScreen from './screens/BracketFormScreen';
import MatchResultScreen from './screens/MatchResultScreen';
import MatchScheduleScreen from './screens/MatchScheduleScreen';

export default {
  club: {
    BracketForm: { screen: BracketFormScreen, linking: 'tournaments/:tournamentId/bracket-form' },
    MatchSchedule: {
      screen: MatchScheduleScreen,
      linking: 'tournaments/:tournamentId/match-schedule',
    },
    MatchResult: {
      screen: MatchResultScreen,
      linking: 'tournaments/:tournamentId/matches/:matchId',
    },
  },
};
