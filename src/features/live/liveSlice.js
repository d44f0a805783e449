import { createSlice } from '@reduxjs/toolkit';

const liveSlice = createSlice({
  name: 'live',
  initialState: { isTickerVisible: true },
  reducers: {
    setIsTickerVisible(state, { payload }) {
      state.isTickerVisible = payload;
    },
  },
  selectors: {
    selectIsTickerVisible: state => state.isTickerVisible,
  },
});

export const { setIsTickerVisible } = liveSlice.actions;
export const { selectIsTickerVisible } = liveSlice.selectors;
export default liveSlice.reducer;
