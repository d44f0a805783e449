import { createSlice } from '@reduxjs/toolkit';

const liveSlice = createSlice({ name: 'live', initialState: {}, reducers: {} });

export default liveSlice.reducer;
