import DeleteAccountScreen from './screens/DeleteAccountScreen';

export default {
  account: {
    DeleteAccount: { screen: DeleteAccountScreen, linking: 'settings/delete-account' },
  },
};
