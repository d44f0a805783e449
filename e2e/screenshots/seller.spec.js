const { createClub } = require('../support/accounts');
const { createSeller } = require('../support/marketplace');
const { pressButton } = require('../support/phone');
const { captureScreen } = require('../support/screenshots');

const getInventoryLink = async ({ club, get }) =>
  `/inventory/${(await get(`/clubs/${club.id}/seller/products?search=bag`)).items[0].id}`;

captureScreen('SellerDashboard', { login: 'seller', link: '/seller', hasStates: true });
captureScreen('SellerDashboard', {
  name: 'SellerDashboard-empty',
  login: async () => createSeller(await createClub()),
  link: '/seller',
});
['orders', 'products', 'inventory'].forEach(tab =>
  captureScreen('SellerDashboard', {
    name: `SellerDashboard-${tab}`,
    login: 'seller',
    link: `/seller?tab=${tab}`,
  }),
);
captureScreen('ProductForm', { login: 'seller', link: '/seller/product-form' });
captureScreen('Inventory', { login: 'seller', link: getInventoryLink });
captureScreen('Inventory', {
  name: 'Inventory-correction',
  login: 'seller',
  link: getInventoryLink,
  prepare: (page, t) => pressButton(page, t('seller:adjust.correction.action')),
});
