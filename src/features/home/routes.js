import ClubScreen from './screens/ClubScreen';
import HomeScreen from './screens/HomeScreen';

export default {
  tabs: {
    Home: { screen: HomeScreen, linking: '' },
    Club: { screen: ClubScreen, linking: 'club' },
  },
};
