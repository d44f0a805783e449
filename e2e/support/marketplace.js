const { randomUUID } = require('node:crypto');
const { createMember } = require('./accounts');

const createSeller = async ({ club, organizer }) => {
  const seller = await createMember(club, { name: 'Samir Haddad' });
  await organizer.patch(`/memberships/${seller.membership.id}`, { roles: ['seller'] });
  return seller;
};

const createProduct = (seller, club, values = {}) =>
  seller.post('/products', {
    clubId: club.id,
    title: 'Club cap',
    category: 'clothing',
    priceCents: 1800,
    stock: 5,
    ...values,
  });

const createOrder = (buyer, product) =>
  buyer.post('/orders', { id: randomUUID(), lines: [{ productId: product.id, quantity: 1 }] });

module.exports = { createOrder, createProduct, createSeller };
