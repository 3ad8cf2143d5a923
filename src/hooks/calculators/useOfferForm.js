import { getOfferPrefills, OFFER_SCHEMA } from '../../domain/calculators/offerInputs';
import { useSetting } from '../useSettings';
import { useCalculatorForm } from './useCalculatorForm';
import { useTypedInputs } from './useTypedInputs';

export function useOfferForm(fields) {
  const myCalves = useSetting('myCalves');
  const typedInputs = useTypedInputs({
    fields,
    schema: OFFER_SCHEMA,
    getSavedValues: (settings) => settings.offerInputs,
    getSettingsChanges: (offerInputs) => ({ offerInputs }),
  });
  return useCalculatorForm(typedInputs, getOfferPrefills(myCalves));
}
