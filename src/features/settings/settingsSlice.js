import { createSlice } from '@reduxjs/toolkit';
import { applyLanguage } from '../../i18n';

const settingsSlice = createSlice({
  name: 'settings',
  // A null `language` follows the device.
  initialState: { language: null, themeMode: 'system', hasRequestedPushPermission: false },
  reducers: {
    setLanguage(state, { payload }) {
      state.language = payload;
    },
    setThemeMode(state, { payload }) {
      state.themeMode = payload;
    },
    markPushPermissionRequested(state) {
      state.hasRequestedPushPermission = true;
    },
  },
  selectors: {
    selectLanguage: state => state.language,
    selectThemeMode: state => state.themeMode,
    selectHasRequestedPushPermission: state => state.hasRequestedPushPermission,
  },
});

export const { setThemeMode, markPushPermissionRequested } = settingsSlice.actions;
export const { selectLanguage, selectThemeMode, selectHasRequestedPushPermission } =
  settingsSlice.selectors;

export const changeLanguage =
  language =>
  (dispatch, getState, { deviceLocale }) => {
    dispatch(settingsSlice.actions.setLanguage(language));
    return applyLanguage(language, deviceLocale.getCountry());
  };

export default settingsSlice.reducer;
