import createLiveSocket from './createLiveSocket';

const refreshAccessToken = jest.fn();

const createSocket = ({ isRetrying }) => {
  const tokenStore = { getTokens: () => ({ accessToken: 'expired' }) };
  const socket = createLiveSocket({
    baseUrl: 'https://api.example.org',
    tokenStore,
    refreshAccessToken,
  });
  return Object.assign(socket, { active: isRetrying });
};

test('reconnects with a refreshed token after the server refuses the old one', async () => {
  const socket = createSocket({ isRetrying: false });

  socket.receiveEvent('connect_error');
  await jest.runAllTimersAsync();

  expect(refreshAccessToken).toHaveBeenCalledTimes(1);
  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('leaves a transport failure to the retries of Socket.IO', async () => {
  const socket = createSocket({ isRetrying: true });

  socket.receiveEvent('connect_error');
  await jest.runAllTimersAsync();

  expect(refreshAccessToken).not.toHaveBeenCalled();
});
