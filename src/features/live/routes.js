import LiveScreen from './screens/LiveScreen';

export default {
  club: {
    Live: { screen: LiveScreen, linking: 'tournaments/:tournamentId/live' },
  },
};
