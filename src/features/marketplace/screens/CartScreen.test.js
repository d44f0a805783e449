import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { replyWithError } from '../../../../test/createTestRuntime';
import { buildOrder, buildProduct } from '../../../../test/fixtures/marketplace';
import { CLUB } from '../../../../test/fixtures/session';
import { renderScreen } from '../../../../test/renderScreen';
import { selectCart, setCartQuantity } from '../cartSlice';
import CartScreen from './CartScreen';

const CAP = buildProduct();
const MUG = buildProduct({
  id: 'product-2',
  title: 'Mug',
  seller: { id: 'seller-2', name: 'Marta Keller' },
});

const renderCart = async (products, responses) => {
  const result = await renderScreen(CartScreen, {
    responses: {
      'GET /clubs/club-1/cart-products': products,
      'POST /orders': buildOrder(),
      ...responses,
    },
  });
  await act(async () =>
    products.forEach(({ id }) =>
      result.store.dispatch(setCartQuantity({ clubId: CLUB.id, productId: id, quantity: 1 })),
    ),
  );
  return { ...result, getCart: () => selectCart(result.store.getState(), CLUB.id) };
};

const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));

test('orders from the first seller and keeps the other products in the cart', async () => {
  const { getCart, getRequestBodies } = await renderCart([CAP, MUG]);

  await pressButton('Check out');

  await waitFor(() => expect(getCart()).toEqual({ [MUG.id]: 1 }));
  expect(getRequestBodies('POST /orders')).toMatchObject([
    { lines: [{ productId: CAP.id, quantity: 1 }] },
  ]);
});

test('requires an address for shipping', async () => {
  const { getRequestBodies } = await renderCart([CAP]);

  await userEvent.press(await screen.findByRole('radio', { name: 'Shipping' }));
  await pressButton('Check out');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  expect(getRequestBodies('POST /orders')).toEqual([]);
});

test('sends no address after switching back to collection', async () => {
  const { getRequestBodies } = await renderCart([CAP]);
  await userEvent.press(await screen.findByRole('radio', { name: 'Shipping' }));
  await userEvent.paste(screen.getByLabelText('Shipping address'), 'Lindenweg 14');

  await userEvent.press(screen.getByRole('radio', { name: 'Collect at the club' }));
  await pressButton('Check out');

  await screen.findByText('Your cart is empty');
  expect(getRequestBodies('POST /orders')[0]).not.toHaveProperty('shippingAddress');
});

test('keeps the cart when a product is out of stock', async () => {
  const { getCart } = await renderCart([CAP], {
    'POST /orders': replyWithError(409, 'out_of_stock', { title: CAP.title }),
  });

  await pressButton('Check out');

  expect(await screen.findByRole('alert')).toHaveTextContent('Out of stock: Club cap');
  expect(getCart()).toEqual({ [CAP.id]: 1 });
});

test('offers to remove a product that is no longer on sale', async () => {
  const { getCart } = await renderCart([CAP, MUG], { 'GET /clubs/club-1/cart-products': [CAP] });

  await pressButton('Remove');

  expect(getCart()).toEqual({ [CAP.id]: 1 });
});
