const { createClub, createMember } = require('../support/accounts');
const { createOrder, createProduct, createSeller } = require('../support/marketplace');
const { getBalanceCents, payPurchase, topUpBalance } = require('../support/payments');
const { expect, pressButton, test } = require('../support/phone');

const createShop = async () => {
  const setup = await createClub();
  return { ...setup, seller: await createSeller(setup) };
};

const openCartWithProduct = async (openPhone, shop, product) => {
  const account = await createMember(shop.club);
  await topUpBalance(shop, account, 5000);
  const page = await openPhone(account, `/products/${product.id}`);
  await pressButton(page, 'Add to cart');
  await pressButton(page, 'View cart');
  await expect(page.getByRole('button', { name: 'Check out' })).toBeVisible();
  return { account, page };
};

test('acceptance check 9: the second buyer of the last item is told it is out of stock', async ({
  openPhone,
}) => {
  const shop = await createShop();
  const product = await createProduct(shop.seller, shop.club, { stock: 1, priceCents: 1800 });
  const firstBuyer = await openCartWithProduct(openPhone, shop, product);
  const secondBuyer = await openCartWithProduct(openPhone, shop, product);

  await pressButton(firstBuyer.page, 'Check out');
  await pressButton(firstBuyer.page, 'Pay €18.00');
  await pressButton(firstBuyer.page, 'Done');
  await pressButton(secondBuyer.page, 'Check out');

  await expect(firstBuyer.page.getByRole('heading', { name: 'Paid' })).toBeVisible();
  await expect(secondBuyer.page.getByRole('alert')).toHaveText('Out of stock: Club cap');
  expect(await shop.seller.get(`/products/${product.id}/inventory`)).toMatchObject({ stock: 0 });
  expect(await getBalanceCents(shop.club, secondBuyer.account)).toBe(5000);
});

test('a seller lists a product', async ({ openPhone }) => {
  const { seller } = await createShop();
  const page = await openPhone(seller, '/marketplace');

  await pressButton(page, 'Add a product');
  await page.getByLabel('Title').fill('Kneeling roll');
  await page.getByRole('radio', { name: 'Training aids' }).last().click();
  await page.getByLabel('Price').fill('29,50');
  await page.getByLabel('In stock').fill('8');
  await pressButton(page, 'Put on sale');
  await expect(page.getByText('8 in stock')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Kneeling roll €29.50' })).toBeVisible();
});

test('a seller takes the payment for an order and hands it over', async ({ openPhone }) => {
  const { club, seller } = await createShop();
  const buyer = await createMember(club);
  const order = await createOrder(buyer, await createProduct(seller, club));
  await payPurchase(buyer, 'order', order, 'manual');
  const page = await openPhone(seller, '/seller?tab=orders');

  await pressButton(page, 'Club cap');
  await pressButton(page, 'Record payment');
  await pressButton(page, 'Mark as paid');
  await pressButton(page, 'Mark as collected');

  await expect(page.getByRole('heading', { name: 'Collected' })).toBeVisible();
});
