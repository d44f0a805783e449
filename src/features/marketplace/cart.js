import { sumValues } from '../../utils/arrays';

/**
 * Splits a cart into one `{seller, lines, totalCents}` per seller, in the order of adding.
 *
 * @param {import('../../api/generated/types').Product[]} products those that are still on sale
 */
export const groupCartBySeller = (cart, products) => {
  const lines = Object.entries(cart)
    .map(([id, quantity]) => ({ product: products.find(product => product.id === id), quantity }))
    .filter(line => line.product);
  const sellerIds = [...new Set(lines.map(line => line.product.seller.id))];

  return sellerIds.map(sellerId => {
    const sellerLines = lines.filter(line => line.product.seller.id === sellerId);
    return {
      seller: sellerLines[0].product.seller,
      lines: sellerLines,
      totalCents: sumValues(sellerLines.map(line => line.product.priceCents * line.quantity)),
    };
  });
};

export const listUnavailableProductIds = (cart, products) =>
  Object.keys(cart).filter(id => !products.some(product => product.id === id));
