import SettingsScreen from './screens/SettingsScreen';

export default {
  account: {
    Settings: { screen: SettingsScreen, linking: 'settings' },
  },
};
