import SyncQueueScreen from './screens/SyncQueueScreen';

export default {
  account: {
    SyncQueue: { screen: SyncQueueScreen, linking: 'unsent-changes' },
  },
};
