import { createSlice } from '@reduxjs/toolkit';

const messagingSlice = createSlice({ name: 'messaging', initialState: {}, reducers: {} });

export default messagingSlice.reducer;
