import { createSlice } from '@reduxjs/toolkit';

const cartSlice = createSlice({ name: 'cart', initialState: {}, reducers: {} });

export default cartSlice.reducer;
