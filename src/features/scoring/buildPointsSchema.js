import { buildMessage, buildNumberSchema } from '../../utils/validation';

/** A number of points from `min` to `max` with at most one decimal. */
const buildPointsSchema = (min, max) =>
  buildNumberSchema()
    .min(min)
    .max(max)
    .test(
      'tenths',
      buildMessage('scoring:result.oneDecimal'),
      points => !points || Number(points.toFixed(1)) === points,
    );

export default buildPointsSchema;
