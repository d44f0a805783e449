import NewMessageScreen from './screens/NewMessageScreen';
import ThreadListScreen from './screens/ThreadListScreen';
import ThreadScreen from './screens/ThreadScreen';

export default {
  club: {
    ThreadList: { screen: ThreadListScreen, linking: 'threads' },
    NewMessage: { screen: NewMessageScreen, linking: 'new-message' },
    Thread: { screen: ThreadScreen, linking: 'threads/:threadId' },
  },
};
