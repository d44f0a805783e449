import { useIsFocused } from '@react-navigation/native';

const POLL_INTERVAL_MS = 30_000;

/** Query options that pick up other people's changes while the screen is in front. */
const usePollingOptions = () => ({
  pollingInterval: useIsFocused() ? POLL_INTERVAL_MS : 0,
  skipPollingIfUnfocused: true,
});

export default usePollingOptions;
