import NetInfo from '@react-native-community/netinfo';
import network from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected=%s reports isOnline=%s', (isConnected, expected) => {
  const listener = jest.fn();
  network.addStatusListener(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});
