import { createSlice } from '@reduxjs/toolkit';

const practiceSlice = createSlice({ name: 'practice', initialState: {}, reducers: {} });

export default practiceSlice.reducer;
