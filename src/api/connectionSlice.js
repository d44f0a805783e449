import { createSlice } from '@reduxjs/toolkit';

const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    isOnline: true,
    // Server time minus device time.
    clockOffsetMs: 0,
    // The RTK Query requests that were answered from the response cache.
    cachedAtByRequestId: {},
  },
  reducers: {
    setIsOnline(state, { payload }) {
      state.isOnline = payload;
    },
    setClockOffset(state, { payload }) {
      state.clockOffsetMs = payload;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(
      action => action.meta?.baseQueryMeta?.cachedAt,
      (state, { meta }) => {
        state.cachedAtByRequestId[meta.requestId] = meta.baseQueryMeta.cachedAt;
      },
    );
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectClockOffsetMs: state => state.clockOffsetMs,
    selectCachedAt: (state, requestId) => state.cachedAtByRequestId[requestId],
  },
});

export const { setIsOnline, setClockOffset } = connectionSlice.actions;
export const { selectIsOnline, selectClockOffsetMs, selectCachedAt } = connectionSlice.selectors;
export default connectionSlice.reducer;
