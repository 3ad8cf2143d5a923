import { createRef, useState } from 'react';
import Columns from '../../../components/Columns';
import { formatInputNumber } from '../../../domain/calculators/inputValues';
import CalculatorField from './CalculatorField';

export const OFFER_FIELDS = {
  basePricePerCwt: { label: 'Base price', unit: '$/cwt', fractionDigits: 2 },
  baseWeightLb: { label: 'Base weight', unit: 'lb' },
  slidePerCwt: { label: 'Slide', unit: 'cents', placeholder: 'None' },
  shrinkPct: { label: 'Shrink', unit: '%', placeholder: 'None' },
  scaleWeightLb: { label: 'Scale weight', unit: 'lb' },
  headCount: { label: 'Head count', unit: 'head', isInteger: true },
  deductionsPerHead: { label: 'Deductions', unit: '$/head', placeholder: 'None', fractionDigits: 2 },
  isTwoWaySlide: {
    label: 'Slide direction',
    options: [
      { value: false, label: 'One-way' },
      { value: true, label: 'Two-way' },
    ],
  },
  sex: {
    label: 'Calves',
    options: [
      { value: 'steer', label: 'Steers' },
      { value: 'heifer', label: 'Heifers' },
    ],
  },
};

/** Repeats the slide in the other unit that buyers use, so that a misheard one stands out. */
function describeSlide(slidePerCwt) {
  const amount = formatInputNumber(slidePerCwt || 10);
  return `${amount}¢ a lb is $${amount}/cwt`;
}

/** The inputs in the order that a buyer says them. The keyboard's Next key moves through the numbers. */
export default function OfferFields({ form }) {
  const [inputRefs] = useState(() =>
    Object.fromEntries(Object.keys(OFFER_FIELDS).map((name) => [name, createRef()])),
  );
  const [isNewOffer] = useState(!form.isTyped('basePricePerCwt'));

  function getFieldProps(name, nextName) {
    const nextKeyProps = nextName && {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => inputRefs[nextName].current.focus(),
    };
    return { form, name, ref: inputRefs[name], ...nextKeyProps };
  }

  const slideDirectionHint = form.values.isTwoWaySlide
    ? 'Heavy calves lower the price; light ones raise it.'
    : 'Only heavy calves move the price, downward.';
  return (
    <>
      <Columns>
        <CalculatorField {...getFieldProps('basePricePerCwt', 'baseWeightLb')} autoFocus={isNewOffer} />
        <CalculatorField {...getFieldProps('baseWeightLb', 'slidePerCwt')} />
      </Columns>
      <Columns>
        <CalculatorField
          {...getFieldProps('slidePerCwt', 'shrinkPct')}
          hint={describeSlide(form.validValues.slidePerCwt)}
        />
        <CalculatorField {...getFieldProps('shrinkPct', 'scaleWeightLb')} />
      </Columns>
      <Columns>
        <CalculatorField {...getFieldProps('scaleWeightLb', 'headCount')} />
        <CalculatorField {...getFieldProps('headCount', 'deductionsPerHead')} />
      </Columns>
      <CalculatorField
        {...getFieldProps('deductionsPerHead')}
        hint="Checkoff, brand inspection, commission"
      />
      <CalculatorField form={form} name="isTwoWaySlide" hint={slideDirectionHint} />
      <CalculatorField form={form} name="sex" hint="Picks the barn price to compare with." />
    </>
  );
}
