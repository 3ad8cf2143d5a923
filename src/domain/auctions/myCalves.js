import { object, string } from 'yup';
import { roundTo } from '../../utils/numbers';
import { createNumberSchema } from '../numberSchema';
import { findLatestPrice } from './latestPrice';
import { calculatePricePerHead } from './weightBuckets';

export const CALF_SEXES = ['steer', 'heifer'];
const WEIGHT_MESSAGE = 'Enter 200 to 1,200 lb';
const HEAD_COUNT_MESSAGE = 'Enter a whole number, 1 to 10,000';

export const MY_CALVES_SCHEMA = object({
  sex: string().required('Choose steers or heifers').oneOf(CALF_SEXES),
  weightLb: createNumberSchema().required(WEIGHT_MESSAGE).min(200, WEIGHT_MESSAGE).max(1200, WEIGHT_MESSAGE),
  headCount: createNumberSchema()
    .required(HEAD_COUNT_MESSAGE)
    .integer(HEAD_COUNT_MESSAGE)
    .min(1, HEAD_COUNT_MESSAGE)
    .max(10_000, HEAD_COUNT_MESSAGE),
});

/** Returns `{ price, perHeadUsd, totalUsd }` at the `price` of `findLatestPrice`, or null without one. */
export function calculateCalfValue(auctions, { sex, weightLb, headCount }) {
  const price = findLatestPrice(auctions, { cattleClass: sex, weightLb });
  if (!price) return null;
  const perHeadUsd = calculatePricePerHead(price.bucket.weightedAvg, weightLb);
  return { price, perHeadUsd, totalUsd: roundTo(perHeadUsd * headCount, 2) };
}
