import HomeScreen from './screens/HomeScreen';

export default {
  tabs: {
    Home: { screen: HomeScreen, linking: '' },
  },
};
