import { buildProduct } from '../../../test/fixtures/marketplace';
import { groupCartBySeller } from './cart';
import cartReducer, { selectCart, setCartQuantity } from './cartSlice';

const applyQuantities = changes => ({
  cart: changes.map(setCartQuantity).reduce(cartReducer, undefined),
});

test('splits a cart into one total per seller', () => {
  const products = [
    buildProduct({ id: 'cap', priceCents: 1800, seller: { id: 'seller-1' } }),
    buildProduct({ id: 'mug', priceCents: 1200, seller: { id: 'seller-2' } }),
    buildProduct({ id: 'bag', priceCents: 6900, seller: { id: 'seller-1' } }),
  ];

  const groups = groupCartBySeller({ cap: 2, mug: 1, bag: 1 }, products);

  expect(groups).toMatchObject([
    { seller: { id: 'seller-1' }, totalCents: 10_500 },
    { seller: { id: 'seller-2' }, totalCents: 1200 },
  ]);
});

test('keeps a separate cart per club', () => {
  const state = applyQuantities([
    { clubId: 'club-1', productId: 'cap', quantity: 2 },
    { clubId: 'club-2', productId: 'mug', quantity: 1 },
  ]);

  expect(selectCart(state, 'club-1')).toEqual({ cap: 2 });
});

test('removes a product whose quantity becomes 0', () => {
  const state = applyQuantities([
    { clubId: 'club-1', productId: 'cap', quantity: 2 },
    { clubId: 'club-1', productId: 'cap', quantity: 0 },
  ]);

  expect(selectCart(state, 'club-1')).toEqual({});
});
