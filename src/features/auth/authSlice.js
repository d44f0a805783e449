import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { api } from '../../api';

const authSlice = createSlice({
  name: 'auth',
  initialState: { user: null },
  reducers: {
    setUser(state, { payload }) {
      state.user = payload;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(
      isAnyOf(
        api.endpoints.getCurrentUser.matchFulfilled,
        api.endpoints.updateCurrentUser.matchFulfilled,
      ),
      (state, { payload }) => {
        if (state.user?.id === payload.id) {
          state.user = payload;
        }
      },
    );
  },
  selectors: {
    selectUser: state => state.user,
  },
});

export const { setUser } = authSlice.actions;
export const { selectUser } = authSlice.selectors;
export default authSlice.reducer;
