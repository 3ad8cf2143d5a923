import { getOfferPrefills, OFFER_SCHEMA } from '../../domain/calculators/offerInputs';
import { useSettings } from '../useSettings';
import { useCalculatorForm } from './useCalculatorForm';
import { useTypedInputs } from './useTypedInputs';

export function useOfferForm(fields) {
  const settings = useSettings();
  const typedInputs = useTypedInputs({
    fields,
    schema: OFFER_SCHEMA,
    savedValues: settings.offerInputs,
    getSettingsChanges: (offerInputs) => ({ offerInputs }),
  });
  return useCalculatorForm(typedInputs, getOfferPrefills(settings.myCalves));
}
