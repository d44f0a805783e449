import { configureStore } from '@reduxjs/toolkit';
import { api } from '../api';
import createApiClient from '../api/createApiClient';
import createResponseCache from '../api/createResponseCache';
import { endSession } from '../features/auth/session';
import createSyncMiddleware from '../features/sync/createSyncMiddleware';
import createLiveSocket from '../services/createLiveSocket';
import createTokenStore from '../services/createTokenStore';
import createRootReducer from './createRootReducer';

/** Builds the store and the server connections on top of the injected device services. */
const createRuntime = deviceServices => {
  const { apiUrl: baseUrl, secureStorage, storage, createPushService } = deviceServices;
  const tokenStore = createTokenStore(secureStorage);
  const apiClient = createApiClient({
    baseUrl,
    tokenStore,
    onSessionRejected: () => store.dispatch(endSession()),
  });
  const liveSocket = createLiveSocket({
    baseUrl,
    tokenStore,
    refreshAccessToken: apiClient.refreshAccessToken,
  });
  const services = {
    ...deviceServices,
    apiClient,
    liveSocket,
    pushService: createPushService(liveSocket),
    responseCache: createResponseCache(storage),
    tokenStore,
  };

  const store = configureStore({
    reducer: createRootReducer(services),
    middleware: getDefaultMiddleware =>
      // The development checks traverse the whole state, which is slow with long standings.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createSyncMiddleware(services))
        .concat(api.middleware),
  });

  return { store, services };
};

export default createRuntime;
