import { io } from 'socket.io-client';

const REAUTHENTICATION_DELAY_MS = 1000;

/** The Socket.IO client of `/live`. It is created disconnected. */
const createLiveSocket = ({ baseUrl, tokenStore, refreshAccessToken }) => {
  const socket = io(baseUrl, {
    path: '/live',
    transports: ['websocket'],
    autoConnect: false,
    auth: sendAuth => sendAuth({ token: tokenStore.getTokens()?.accessToken }),
  });

  // Socket.IO retries transport failures by itself, but not a refused access token.
  socket.on('connect_error', async () => {
    if (socket.active || !tokenStore.getTokens()) {
      return;
    }
    await Promise.allSettled([refreshAccessToken()]);
    setTimeout(() => tokenStore.getTokens() && socket.connect(), REAUTHENTICATION_DELAY_MS);
  });

  // The server closes the socket of a revoked session; the refused reconnection then signs out.
  socket.on('disconnect', reason => reason === 'io server disconnect' && socket.connect());

  return socket;
};

export default createLiveSocket;
