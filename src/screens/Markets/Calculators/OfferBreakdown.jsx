import ListCard from '../../../components/ListCard';
import ValueRow from '../../../components/ValueRow';
import { formatInputNumber } from '../../../domain/calculators/inputValues';
import { formatNumber, formatUsd } from '../../../utils/formatNumbers';
import { roundTo } from '../../../utils/numbers';

export function formatPayWeight(payWeightLb) {
  return `${formatInputNumber(roundTo(payWeightLb, 2))} lb`;
}

export default function OfferBreakdown({ inputs, offer }) {
  const slideAdjustment = roundTo(offer.pricePerCwt - inputs.basePricePerCwt, 2);
  const slideText = `${slideAdjustment > 0 ? '+' : ''}${formatUsd(slideAdjustment)}/cwt`;
  return (
    <ListCard title="How the check adds up">
      <ValueRow label="Pay weight" value={formatPayWeight(offer.payWeightLb)} />
      <ValueRow label="Slide moves the price" value={slideText} />
      <ValueRow label="Price" value={`${formatUsd(offer.pricePerCwt)}/cwt`} />
      {inputs.deductionsPerHead ? (
        <ValueRow label="Deductions a head" value={formatUsd(-inputs.deductionsPerHead)} />
      ) : null}
      <ValueRow label="Per head" value={formatUsd(offer.netPerHeadUsd)} />
      <ValueRow
        label={`Total, ${formatNumber(inputs.headCount)} head`}
        value={formatUsd(offer.netTotalUsd)}
        isTotal
      />
    </ListCard>
  );
}
