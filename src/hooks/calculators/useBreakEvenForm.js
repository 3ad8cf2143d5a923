import {
  BREAK_EVEN_SCHEMA,
  getBreakEvenSettingsChanges,
  getSavedBreakEvenValues,
  isValidDaysOnFeed,
} from '../../domain/calculators/breakEvenInputs';
import { getFeedingPrefills, getQuotePrefill } from '../../domain/calculators/breakEvenPrefills';
import { useToday } from '../useClock';
import { useSetting } from '../useSettings';
import { useWindowQuotes } from '../useWindowQuotes';
import { useCalculatorForm } from './useCalculatorForm';
import { useTypedInputs } from './useTypedInputs';

/**
 * Returns the break-even's `form`, and the `windowQuotes` of `signals` that prefill its prices. They move
 * with the days on feed. `offerWeightLb` is set when the screen is opened from an offer.
 */
export function useBreakEvenForm({ fields, signals, offerWeightLb }) {
  const savedDaysOnFeed = useSetting('daysOnFeed');
  const today = useToday();
  const isFromOffer = Boolean(offerWeightLb);
  const typedInputs = useTypedInputs({
    fields,
    schema: BREAK_EVEN_SCHEMA,
    getSavedValues: (settings) => getSavedBreakEvenValues(settings, isFromOffer),
    getSettingsChanges: (typedValues, settings) =>
      getBreakEvenSettingsChanges(typedValues, settings, isFromOffer),
  });

  const { typedValues } = typedInputs;
  const feedingPrefills = getFeedingPrefills({
    typedValues,
    savedDaysOnFeed,
    offerWeightLb,
  });
  const daysOnFeed = [typedValues.daysOnFeed, feedingPrefills.daysOnFeed?.value].find(isValidDaysOnFeed);
  const windowQuotes = useWindowQuotes(signals, daysOnFeed);

  const form = useCalculatorForm(typedInputs, {
    ...feedingPrefills,
    fedPricePerCwt: getQuotePrefill(windowQuotes.live, today),
    cornPricePerBushel: getQuotePrefill(windowQuotes.corn, today),
  });
  return { form, windowQuotes };
}
