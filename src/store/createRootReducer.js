import { combineReducers } from '@reduxjs/toolkit';
import { createMigrate, persistReducer } from 'redux-persist';
import { api } from '../api';
import connectionReducer from '../api/connectionSlice';
import authReducer from '../features/auth/authSlice';
import clubsReducer from '../features/clubs/clubsSlice';
import liveReducer from '../features/live/liveSlice';
import cartReducer from '../features/marketplace/cartSlice';
import messagingReducer from '../features/messaging/messagingSlice';
import practiceReducer from '../features/practice/practiceSlice';
import scoringReducer from '../features/scoring/scoringSlice';
import settingsReducer from '../features/settings/settingsSlice';
import syncQueueReducer from '../features/sync/syncQueueSlice';
import { clearUserData } from './sessionActions';

// To change a persisted slice's shape, increment the version and add the conversion here, as in
// `{ cart: { 2: state => ({ ...state, note: '' }) } }`.
const STORE_VERSION = 1;
const MIGRATIONS_BY_SLICE = {};

const resetOnSignOut = reducer => (state, action) =>
  reducer(clearUserData.match(action) ? undefined : state, action);

const createRootReducer = ({ storage, crashReporter }) => {
  const persistSlice = (key, reducer, options) =>
    persistReducer(
      {
        key,
        storage,
        version: STORE_VERSION,
        migrate: createMigrate(MIGRATIONS_BY_SLICE[key] ?? {}),
        // After a timeout, redux-persist would overwrite the stored state with the initial one.
        timeout: 0,
        writeFailHandler: crashReporter.captureError,
        ...options,
      },
      reducer,
    );

  return combineReducers({
    [api.reducerPath]: api.reducer,
    auth: persistSlice('auth', resetOnSignOut(authReducer)),
    cart: persistSlice('cart', resetOnSignOut(cartReducer)),
    clubs: persistSlice('clubs', resetOnSignOut(clubsReducer)),
    connection: persistSlice('connection', connectionReducer, { whitelist: ['clockOffsetMs'] }),
    live: persistSlice('live', liveReducer),
    messaging: persistSlice('messaging', resetOnSignOut(messagingReducer)),
    practice: persistSlice('practice', resetOnSignOut(practiceReducer)),
    scoring: persistSlice('scoring', resetOnSignOut(scoringReducer)),
    settings: persistSlice('settings', settingsReducer),
    syncQueue: syncQueueReducer,
  });
};

export default createRootReducer;
