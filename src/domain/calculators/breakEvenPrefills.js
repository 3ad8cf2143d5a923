// A prefill is `{ value, source }`. `source` tells the user where the value comes from; a default has none.
import { formatDate } from '../../utils/formatDates';
import { roundTo } from '../../utils/numbers';
import { COMMODITIES, formatQuoteSource } from '../signals/commodities';
import { calculateTypicalDaysOnFeed, TYPICAL_GAIN_LABEL } from './dailyGain';

// The weights are a yearling's, because the default 150 days on feed cannot finish a 550 lb calf.
const DEFAULT_PREFILLS = {
  placementWeightLb: { value: 800 },
  finishWeightLb: { value: 1350 },
  feedConversion: { value: 6.5 },
  nonFeedCostPerHead: { value: 150 },
  interestRatePct: { value: 7.5 },
  deathLossPct: { value: 1.5 },
};

/**
 * Returns the prefills of all inputs but the prices. With `offerWeightLb`, that is the placement weight, and
 * the days on feed follow the weights in `typedValues` at the typical gain.
 */
export function getFeedingPrefills({ typedValues, savedDaysOnFeed, offerWeightLb }) {
  if (!offerWeightLb) return { ...DEFAULT_PREFILLS, daysOnFeed: { value: savedDaysOnFeed } };

  const daysOnFeed = calculateTypicalDaysOnFeed({
    placementWeightLb: offerWeightLb,
    finishWeightLb: DEFAULT_PREFILLS.finishWeightLb.value,
    ...typedValues,
  });
  return {
    ...DEFAULT_PREFILLS,
    placementWeightLb: { value: offerWeightLb, source: 'Offer’s pay weight' },
    daysOnFeed: daysOnFeed ? { value: daysOnFeed, source: TYPICAL_GAIN_LABEL } : null,
  };
}

/** Converts a `selection` from `selectWindowQuote`, which can be null, to the price as displayed. */
export function getQuotePrefill(selection, today) {
  if (!selection) return null;
  const { quote } = selection;
  return {
    value: roundTo(quote.last, COMMODITIES[quote.commodity].fractionDigits),
    source: `${formatQuoteSource(quote)}, as of ${formatDate(quote.quoteTime, today)}`,
  };
}
