import { boolean, object } from 'yup';
import { MY_CALVES_SCHEMA } from '../auctions/myCalves';
import { createNumberSchema } from '../numberSchema';
import { createRangeSchema, WEIGHT_SCHEMA } from './rangeSchemas';

/** Buyers say prices and slides in several units. A value between 0 and `threshold` is in the wrong one. */
function rejectWrongUnit(schema, threshold, message) {
  return schema.test('unit', message, (value) => !(value > 0 && value < threshold));
}

const BASE_PRICE_MESSAGE = 'Enter the price per cwt: $4.00 a lb is 400';

export const OFFER_SCHEMA = object({
  basePricePerCwt: createNumberSchema()
    .required(BASE_PRICE_MESSAGE)
    .min(20, BASE_PRICE_MESSAGE)
    .max(1200, 'Enter the price per cwt, not per head'),
  baseWeightLb: WEIGHT_SCHEMA,
  // Cents a pound and dollars a cwt are the same number. Dollars a pound (.10, or 1.00) is 100 times smaller.
  slidePerCwt: rejectWrongUnit(
    createRangeSchema(0, 100, ' cents').optional(),
    2,
    'Enter cents: a ten-cent slide is 10, not .10',
  ),
  isTwoWaySlide: boolean().required(),
  scaleWeightLb: WEIGHT_SCHEMA,
  shrinkPct: rejectWrongUnit(createRangeSchema(0, 15, '%').optional(), 0.25, 'Two percent is 2, not .02'),
  headCount: MY_CALVES_SCHEMA.fields.headCount,
  deductionsPerHead: createRangeSchema(0, 500, ' dollars a head').optional(),
  sex: MY_CALVES_SCHEMA.fields.sex,
});

/** Returns `{ value, source }` by input name. `myCalves` is null until the user sets it. */
export function getOfferPrefills(myCalves) {
  const source = 'My calves';
  return {
    isTwoWaySlide: { value: false },
    sex: { value: myCalves?.sex ?? 'steer' },
    ...(myCalves && {
      scaleWeightLb: { value: myCalves.weightLb, source },
      headCount: { value: myCalves.headCount, source },
    }),
  };
}
