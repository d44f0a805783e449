import { formatMoneyInput, toCents } from '../../utils/money';
import { buildMoneySchema, buildNameSchema, yup } from '../../utils/validation';
import { buildQuantitySchema } from './stock';

export const MAX_IMAGE_COUNT = 6;
const MAX_DESCRIPTION_LENGTH = 2000;
const DEFAULT_LOW_STOCK_THRESHOLD = 3;

export const buildProductSchema = club =>
  yup.object({
    title: buildNameSchema(),
    category: yup.string().required(),
    price: buildMoneySchema(club).positive(),
    description: yup.string().trim().max(MAX_DESCRIPTION_LENGTH),
    stock: buildQuantitySchema(),
    lowStockThreshold: buildQuantitySchema(),
    images: yup.array().max(MAX_IMAGE_COUNT),
  });

/** @param {import('../../api/generated/types').ProductDetail | undefined} product */
export const toFormValues = (product, club) => ({
  title: product?.title ?? '',
  category: product?.category ?? '',
  price: product ? formatMoneyInput(product.priceCents, club) : '',
  description: product?.description ?? '',
  stock: '1',
  lowStockThreshold: String(product?.lowStockThreshold ?? DEFAULT_LOW_STOCK_THRESHOLD),
  images: product?.images ?? [],
});

/** Omits `stock`, which changes only through adjustments once the product exists. */
export const toProductBody = (values, club) => ({
  title: values.title,
  category: values.category,
  priceCents: toCents(values.price, club),
  description: values.description,
  lowStockThreshold: values.lowStockThreshold,
  imageIds: values.images.map(image => image.id),
});
