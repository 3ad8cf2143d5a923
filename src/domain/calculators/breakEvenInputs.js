import { object } from 'yup';
import { formatNumber } from '../../utils/formatNumbers';
import { createNumberSchema } from '../numberSchema';
import { createRangeSchema, WEIGHT_SCHEMA } from './rangeSchemas';

function createPositiveSchema(noun, max, unit) {
  const message = `Enter ${noun} above 0`;
  return createNumberSchema()
    .required(message)
    .positive(message)
    .max(max, `Enter ${formatNumber(max)} ${unit} or less`);
}

const RATE_SCHEMA = createRangeSchema(0, 25, '%');

export const BREAK_EVEN_SCHEMA = object({
  placementWeightLb: WEIGHT_SCHEMA,
  finishWeightLb: WEIGHT_SCHEMA.test(
    'gain',
    'Must be more than the placement weight',
    (weightLb, { parent }) => !(weightLb <= parent.placementWeightLb),
  ),
  fedPricePerCwt: createPositiveSchema('a price', 1000, '$/cwt'),
  cornPricePerBushel: createPositiveSchema('a price', 50, '$/bu'),
  feedConversion: createPositiveSchema('a ratio', 25, 'lb'),
  nonFeedCostPerHead: createRangeSchema(0, 5000, ' dollars'),
  interestRatePct: RATE_SCHEMA,
  daysOnFeed: createRangeSchema(30, 730, ' days').integer('Enter whole days'),
  deathLossPct: RATE_SCHEMA,
});

export function isValidDaysOnFeed(daysOnFeed) {
  return BREAK_EVEN_SCHEMA.fields.daysOnFeed.isValidSync(daysOnFeed);
}

/** Returns the saved inputs that the screen opens with. An offer brings its own placement weight. */
export function getSavedBreakEvenValues({ breakEvenInputs }, isFromOffer) {
  return isFromOffer ? { ...breakEvenInputs, placementWeightLb: undefined } : breakEvenInputs;
}

/**
 * Returns the changes to `settings` that save `typedValues`. The futures screen shares `daysOnFeed`, so only
 * a valid one is saved. With `isFromOffer`, the saved placement weight and days on feed stay as they are.
 */
export function getBreakEvenSettingsChanges(typedValues, settings, isFromOffer) {
  const { daysOnFeed, ...breakEvenInputs } = typedValues;
  if (isFromOffer) {
    const { placementWeightLb } = settings.breakEvenInputs;
    return { breakEvenInputs: { ...breakEvenInputs, placementWeightLb } };
  }
  return isValidDaysOnFeed(daysOnFeed) ? { breakEvenInputs, daysOnFeed } : { breakEvenInputs };
}
