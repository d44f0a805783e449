const { createClub } = require('../support/accounts');
const { pressButton } = require('../support/phone');
const { captureScreen } = require('../support/screenshots');

const createOrganizer = async () => (await createClub()).organizer;

captureScreen('Marketplace', { login: 'athlete', link: '/marketplace', hasStates: true });
captureScreen('Marketplace', {
  name: 'Marketplace-empty',
  login: createOrganizer,
  link: '/marketplace',
});
captureScreen('ProductDetail', {
  login: 'athlete',
  link: async ({ club, get }) =>
    `/products/${(await get(`/clubs/${club.id}/products`)).items[0].id}`,
});
captureScreen('Cart', {
  login: 'athlete',
  link: '/marketplace',
  prepare: async (page, t) => {
    await pressButton(page, t('marketplace:cart.addProduct', { title: 'Club hoodie' }));
    await pressButton(page, t('marketplace:cart.addProduct', { title: 'Ear defenders' }));
    await pressButton(page, `${t('marketplace:cart.title')} (2)`);
  },
});
captureScreen('Cart', { name: 'Cart-empty', login: 'athlete', link: '/cart' });
captureScreen('OrderList', { login: 'athlete', link: '/orders', hasStates: true });
captureScreen('OrderList', { name: 'OrderList-empty', login: 'coach', link: '/orders' });
captureScreen('OrderDetail', {
  login: 'athlete',
  link: '/orders',
  prepare: page => pressButton(page, 'Ear defenders'),
});
captureScreen('OrderDetail', {
  name: 'OrderDetail-seller',
  login: 'seller',
  link: '/seller?tab=orders',
  prepare: page => pressButton(page, 'Club hoodie'),
});
