import { api } from '../../api';
import { clearUserData } from '../../store/sessionActions';
import { selectUser, setUser } from './authSlice';

/** @param {import('../../api/generated/types').Session} session */
export const startSession =
  ({ user, accessToken, refreshToken }) =>
  async (dispatch, getState, { tokenStore, liveSocket }) => {
    await tokenStore.saveTokens({ accessToken, refreshToken });
    dispatch(setUser(user));
    liveSocket.connect();
  };

/** Removes the user's tokens and cached data from the phone. Their queued writes stay. */
export const endSession =
  () =>
  async (dispatch, getState, { tokenStore, liveSocket, responseCache, localNotifications }) => {
    liveSocket.disconnect();
    dispatch(clearUserData());
    await Promise.all([
      tokenStore.clearTokens(),
      responseCache.clearResponses(),
      localNotifications.cancelAllNotifications(),
    ]);
    dispatch(api.util.resetApiState());
  };

/** The iOS Keychain outlives a reinstall and is absent from backups, so either half can be missing. */
export const restoreSession =
  () =>
  async (dispatch, getState, { tokenStore, liveSocket }) => {
    await tokenStore.loadTokens();
    if (tokenStore.getTokens() && selectUser(getState())) {
      liveSocket.connect();
    } else {
      await dispatch(endSession());
    }
  };

/** Does not wait for the server, so signing out works offline. */
export const signOut =
  () =>
  (dispatch, getState, { tokenStore }) => {
    const { refreshToken } = tokenStore.getTokens();
    dispatch(api.endpoints.revokeSession.initiate({ body: { refreshToken } }, { track: false }));
    return dispatch(endSession());
  };
