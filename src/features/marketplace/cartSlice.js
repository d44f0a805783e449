import { createSlice } from '@reduxjs/toolkit';

const EMPTY_CART = {};

const cartSlice = createSlice({
  name: 'cart',
  // A club's cart maps product ids to quantities. Prices and stock always come from the server.
  initialState: { cartByClubId: {}, shippingAddress: '' },
  reducers: {
    setCartQuantity(state, { payload: { clubId, productId, quantity } }) {
      state.cartByClubId[clubId] = { ...state.cartByClubId[clubId], [productId]: quantity };
      if (quantity === 0) {
        delete state.cartByClubId[clubId][productId];
      }
    },
    removeCartProducts(state, { payload: { clubId, productIds } }) {
      productIds.forEach(productId => delete state.cartByClubId[clubId]?.[productId]);
    },
    setShippingAddress(state, { payload }) {
      state.shippingAddress = payload;
    },
  },
  selectors: {
    selectCart: (state, clubId) => state.cartByClubId[clubId] ?? EMPTY_CART,
    selectShippingAddress: state => state.shippingAddress,
  },
});

export const { removeCartProducts, setCartQuantity, setShippingAddress } = cartSlice.actions;
export const { selectCart, selectShippingAddress } = cartSlice.selectors;
export default cartSlice.reducer;
