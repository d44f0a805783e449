import { buildNumberSchema } from '../../utils/validation';

const MAX_STOCK = 1_000_000;

export const buildQuantitySchema = () =>
  buildNumberSchema().required().integer().min(0).max(MAX_STOCK);

/** A restock adds `quantity`; a correction makes it the new stock. */
export const getStockDelta = (reason, quantity, stock) =>
  reason === 'restock' ? quantity : quantity - stock;
