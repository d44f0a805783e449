import { screen, userEvent } from '@testing-library/react-native';
import { buildProduct } from '../../../../test/fixtures/marketplace';
import { renderScreen } from '../../../../test/renderScreen';
import InventoryScreen from './InventoryScreen';

const ADJUSTMENT_ROUTE = 'POST /products/product-1/stock-adjustments';

const renderInventory = stock =>
  renderScreen(InventoryScreen, {
    roles: ['seller'],
    params: { productId: 'product-1' },
    responses: {
      'GET /products/product-1/inventory': buildProduct({ stock, reservedQuantity: 0 }),
      'GET /products/product-1/stock-adjustments': { items: [], nextCursor: null },
      [ADJUSTMENT_ROUTE]: ({ data }) => [201, { resultingStock: stock + JSON.parse(data).delta }],
    },
  });

const submitQuantity = async (action, quantity) => {
  await userEvent.press(await screen.findByRole('button', { name: action }));
  await userEvent.paste(screen.getByLabelText(/^Quantity/), quantity);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
};

test.each([
  ['Restock', { reason: 'restock', delta: 3 }],
  ['Correct', { reason: 'correction', delta: -2 }],
])('%s with a quantity of 3 on a stock of 5 sends %o', async (action, expectedBody) => {
  const { getRequestBodies } = await renderInventory(5);

  await submitQuantity(action, '3');

  await screen.findByText(/^Stock is now/);
  expect(getRequestBodies(ADJUSTMENT_ROUTE)).toMatchObject([expectedBody]);
});

test('refuses a correction to the current stock', async () => {
  await renderInventory(5);

  await submitQuantity('Correct', '5');

  expect(await screen.findByText('This would not change the stock.')).toBeOnTheScreen();
});
