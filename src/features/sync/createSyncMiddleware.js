import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { api } from '../../api';
import { isApiError, isTransientError } from '../../api/errors';
import { setUser } from '../auth/authSlice';
import { SYNC_OPERATIONS } from './operations';
import { deleteSyncItem, saveSyncItem } from './syncQueue';
import { selectPendingItems, setItems, upsertItem } from './syncQueueSlice';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

const isReconnection = isAnyOf(api.internalActions.onOnline, api.internalActions.onFocus, setUser);

// After a 401 the item waits until its user signs in again.
const isRefusal = error => isApiError(error) && !isTransientError(error) && error.status !== 401;

/** Resolves to false if the item must be sent again. */
const sendItem = async (item, dispatch) => {
  const endpoint = api.endpoints[SYNC_OPERATIONS[item.kind].endpointName];
  const { error } = await dispatch(endpoint.initiate(item.args, { track: false }));
  if (error && !isRefusal(error)) {
    return false;
  }
  await dispatch(error ? saveSyncItem({ ...item, error }) : deleteSyncItem(item));
  return true;
};

const sendPendingItems = async ({ dispatch, getState, condition }) => {
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  while (selectPendingItems(getState()).length > 0) {
    if (await sendItem(selectPendingItems(getState())[0], dispatch)) {
      retryDelayMs = MIN_RETRY_DELAY_MS;
    } else {
      await condition(isReconnection, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }
};

/** Sends the signed-in user's queued writes, one at a time and in order. */
const createSyncMiddleware = ({ crashReporter }) => {
  const listener = createListenerMiddleware({ onError: crashReporter.captureError });
  listener.startListening({
    matcher: isAnyOf(setItems, upsertItem, isReconnection),
    effect: async (_, listenerApi) => {
      // Unsubscribing keeps a second loop from starting while this one runs.
      listenerApi.unsubscribe();
      try {
        await sendPendingItems(listenerApi);
      } finally {
        listenerApi.subscribe();
      }
    },
  });
  return listener.middleware;
};

export default createSyncMiddleware;
