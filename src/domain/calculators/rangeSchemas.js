import { formatNumber } from '../../utils/formatNumbers';
import { createNumberSchema } from '../numberSchema';

/** A required number from `min` to `max`. `unit` ends its error message. */
export function createRangeSchema(min, max, unit) {
  const message = `Enter ${formatNumber(min)} to ${formatNumber(max)}${unit}`;
  return createNumberSchema().required(message).min(min, message).max(max, message);
}

export const WEIGHT_SCHEMA = createRangeSchema(200, 1600, ' lb');
