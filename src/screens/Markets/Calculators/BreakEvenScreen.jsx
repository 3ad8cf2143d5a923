import Notice from '../../../components/Notice';
import { findLatestPrice } from '../../../domain/auctions/latestPrice';
import { calculateBreakEven } from '../../../domain/breakEven';
import { formatInputNumber } from '../../../domain/calculators/inputValues';
import { useBreakEvenForm } from '../../../hooks/calculators/useBreakEvenForm';
import { useAuctions } from '../../../hooks/useAuctions';
import { useToday } from '../../../hooks/useClock';
import { useMarketSignals } from '../../../hooks/useMarketSignals';
import { useSetting } from '../../../hooks/useSettings';
import { formatUsd } from '../../../utils/formatNumbers';
import { formatDifference, formatSaleReference, NO_BARN_PRICE_TEXT } from './barnDifference';
import BarnPriceCard from './BarnPriceCard';
import BreakEvenBreakdown from './BreakEvenBreakdown';
import BreakEvenFields, { BREAK_EVEN_FIELDS } from './BreakEvenFields';
import CalculatorScreen from './CalculatorScreen';
import PriceSensitivityCard from './PriceSensitivityCard';

function describeBarnDifference(maxPricePerCwt, barnPrice, today) {
  if (!barnPrice) return NO_BARN_PRICE_TEXT;
  const difference = formatDifference(maxPricePerCwt - barnPrice.bucket.weightedAvg, {
    fractionDigits: 2,
    unit: '/cwt',
  });
  return `${difference} ${formatSaleReference(barnPrice, today)}`;
}

function buildAnswer({ inputs, result: { maxPricePerCwt, maxPricePerHead, margin }, barnPrice, today }) {
  if (maxPricePerHead <= 0) {
    return {
      overline: 'No bid at these costs',
      figure: formatUsd(margin, 0),
      unit: 'a head',
      details: ['That is before buying the calf.', 'Costs take all of the revenue.'],
    };
  }
  return {
    overline: 'A feedlot can pay up to',
    figure: formatUsd(maxPricePerCwt),
    unit: '/cwt',
    details: [
      `${formatUsd(maxPricePerHead)} a head at ${formatInputNumber(inputs.placementWeightLb)} lb`,
      describeBarnDifference(maxPricePerCwt, barnPrice, today),
    ],
  };
}

/** The route's `offer`, `{ cattleClass, weightLb, pricePerCwt }`, sets the placement weight for this visit. */
export default function BreakEvenScreen({ route }) {
  const offer = route.params?.offer;
  const myCalves = useSetting('myCalves');
  const today = useToday();
  const auctions = useAuctions();
  const signals = useMarketSignals();
  const { form, windowQuotes } = useBreakEvenForm({
    fields: BREAK_EVEN_FIELDS,
    signals,
    offerWeightLb: offer?.weightLb,
  });

  const { inputs } = form;
  const result = inputs && calculateBreakEven(inputs);
  const calves = {
    cattleClass: offer?.cattleClass ?? myCalves?.sex ?? 'steer',
    weightLb: form.validValues.placementWeightLb,
  };
  const barnPrice = calves.weightLb ? findLatestPrice(auctions, calves) : null;

  return (
    <CalculatorScreen
      form={form}
      answer={inputs && buildAnswer({ inputs, result, barnPrice, today })}
      sources={[signals.cattleFutures, signals.corn, ...auctions.map((auction) => auction.source)]}
      resetMessage="This clears the weights, prices and costs that you typed. Your saved days on feed stay."
    >
      {offer ? (
        <Notice
          icon="call"
          message={`Offer: ${formatUsd(offer.pricePerCwt)}/cwt at ${formatInputNumber(offer.weightLb)} lb`}
          detail="Your saved weight and days on feed are kept."
        />
      ) : null}
      <BreakEvenFields form={form} windowQuotes={windowQuotes} />
      {calves.weightLb ? <BarnPriceCard calves={calves} price={barnPrice} /> : null}
      {inputs ? <BreakEvenBreakdown inputs={inputs} result={result} /> : null}
      {inputs ? <PriceSensitivityCard inputs={inputs} /> : null}
    </CalculatorScreen>
  );
}
