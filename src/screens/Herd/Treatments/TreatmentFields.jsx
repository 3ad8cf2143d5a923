import { useFormikContext } from 'formik';
import { useMemo } from 'react';
import Columns from '../../../components/Columns';
import { ChipField, NumberField, TextField } from '../../../components/forms/fields';
import { toDosageValues } from '../../../domain/herd/formValues';
import { ROUTE_LABELS, toOptions } from '../../../domain/herd/records';
import { listRecentProducts } from '../../../domain/herd/suggestions';
import MoreFields from '../MoreFields';
import SuggestionChips from '../SuggestionChips';
import ClearDateNotice from './ClearDateNotice';

const ROUTE_OPTIONS = toOptions(ROUTE_LABELS);
const DETAIL_LABELS = {
  administeredBy: 'Given by',
  lotNumber: 'Lot number',
  injectionSite: 'Injection site',
  veterinarian: 'Veterinarian',
};

/**
 * The fields of `productSchema` in the enclosing Formik form, whose values come from `toProductValues`.
 * It offers the products already used in `herd`, and shows the clear dates for a treatment on `date`.
 */
export default function TreatmentFields({ herd, date }) {
  const { values, setValues } = useFormikContext();
  const recentProducts = useMemo(() => listRecentProducts(herd), [herd]);
  const offeredProducts = recentProducts.filter(({ product }) => product !== values.product || !values.dose);
  return (
    <>
      <TextField name="product" label="Product" autoCapitalize="words" autoCorrect={false} />
      <SuggestionChips
        label="Products used before"
        labels={offeredProducts.map(({ product }) => product)}
        text={values.product}
        icon="time-outline"
        onSelect={(index) => setValues({ ...values, ...toDosageValues(offeredProducts[index]) })}
      />
      <Columns>
        <NumberField name="dose" label="Dose" />
        <TextField name="unit" label="Unit" autoCapitalize="none" autoCorrect={false} selectTextOnFocus />
      </Columns>
      <ChipField name="route" label="Route" options={ROUTE_OPTIONS} />
      <Columns>
        <NumberField name="meatWithdrawalDays" label="Meat withdrawal" unit="days" isInteger />
        <NumberField
          name="milkWithdrawalDays"
          label="Milk withdrawal"
          unit="days"
          placeholder="Optional"
          isInteger
        />
      </Columns>
      <ClearDateNotice date={date} />
      <TextField name="reason" label="Reason" isOptional />
      <MoreFields label="Lot number, vet and notes" names={[...Object.keys(DETAIL_LABELS), 'notes']}>
        {Object.entries(DETAIL_LABELS).map(([name, label]) => (
          <TextField key={name} name={name} label={label} autoCorrect={false} isOptional />
        ))}
        <TextField name="notes" label="Notes" multiline isOptional />
      </MoreFields>
    </>
  );
}
