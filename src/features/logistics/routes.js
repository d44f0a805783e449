import LogisticsItemScreen from './screens/LogisticsItemScreen';
import LogisticsScreen from './screens/LogisticsScreen';

export default {
  club: {
    Logistics: { screen: LogisticsScreen, linking: 'tournaments/:tournamentId/logistics' },
    LogisticsItem: {
      screen: LogisticsItemScreen,
      linking: 'tournaments/:tournamentId/logistics-item/:itemId?',
    },
  },
};
