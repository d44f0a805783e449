import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import { persistStore } from 'redux-persist';
import { selectIsOnline, setIsOnline } from '../api/connectionSlice';
import { restoreSession } from '../features/auth/session';
import { selectLanguage } from '../features/settings/settingsSlice';
import { loadSyncQueue } from '../features/sync/syncQueue';
import { applyLanguage, findSupportedLanguage } from '../i18n';

/** Refetches the visible data whenever the network, the server or the app comes back. */
const watchConnection = ({ store, services }) =>
  setupListeners(store.dispatch, (dispatch, { onFocus, onOnline }) => {
    services.network.addStatusListener(isOnline => {
      if (isOnline !== selectIsOnline(store.getState())) {
        dispatch(setIsOnline(isOnline));
        if (isOnline) {
          dispatch(onOnline());
        }
      }
    });
    services.liveSocket.io.on('reconnect', () => dispatch(onOnline()));
    AppState.addEventListener('change', appState => appState === 'active' && dispatch(onFocus()));
  });

/** Loads everything that the phone has stored. The first screen renders after it resolves. */
const startRuntime = async ({ store, services }) => {
  const { deviceLocale } = services;
  await new Promise(resolve => persistStore(store, null, resolve));
  const language =
    selectLanguage(store.getState()) ?? findSupportedLanguage(deviceLocale.getLanguageCodes());
  await applyLanguage(language, deviceLocale.getCountry());
  watchConnection({ store, services });
  await store.dispatch(restoreSession());
  await store.dispatch(loadSyncQueue());
};

export default startRuntime;
