import NetInfo from '@react-native-community/netinfo';

// The reachability probe would contact a third party, and the server may be on a local network.
NetInfo.configure({ reachabilityShouldRun: () => false });

export default {
  /** Calls `listener(isOnline)` now and on every change. An unknown state counts as online. */
  addStatusListener: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
