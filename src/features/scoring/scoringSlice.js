import { createSlice } from '@reduxjs/toolkit';

const scoringSlice = createSlice({ name: 'scoring', initialState: {}, reducers: {} });

export default scoringSlice.reducer;
