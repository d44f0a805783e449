import AthleteResultsScreen from './screens/AthleteResultsScreen';

export default {
  club: {
    AthleteResults: { screen: AthleteResultsScreen, linking: 'athletes/:userId/results' },
  },
};
