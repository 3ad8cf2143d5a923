import Button from '../../../components/Button';
import { findLatestPrice } from '../../../domain/auctions/latestPrice';
import { compareOfferWithBarn } from '../../../domain/calculators/barnComparison';
import { calculateOffer } from '../../../domain/offer';
import { useOfferForm } from '../../../hooks/calculators/useOfferForm';
import { useAuctions } from '../../../hooks/useAuctions';
import { useToday } from '../../../hooks/useClock';
import { formatNumber, formatUsd } from '../../../utils/formatNumbers';
import { formatDifference, formatSaleReference, NO_BARN_PRICE_TEXT } from './barnDifference';
import BarnPriceCard from './BarnPriceCard';
import CalculatorScreen from './CalculatorScreen';
import OfferBreakdown from './OfferBreakdown';
import OfferComparison from './OfferComparison';
import OfferFields, { OFFER_FIELDS } from './OfferFields';

const NO_PAYMENT_ANSWER = {
  overline: 'Check the offer',
  figure: 'No payment',
  details: ['Check the weights and the slide.', 'Nothing is left of the base price.'],
};

function evaluateOffer(inputs, auctions) {
  const offer = calculateOffer(inputs);
  const calves = { cattleClass: inputs.sex, weightLb: offer.payWeightLb };
  const barnPrice = findLatestPrice(auctions, calves);
  const comparison = barnPrice && compareOfferWithBarn(offer, inputs.headCount, barnPrice.bucket.weightedAvg);
  return { inputs, offer, calves, barnPrice, comparison };
}

function buildAnswer({ inputs, offer, barnPrice, comparison }, today) {
  if (offer.netPerHeadUsd <= 0) return NO_PAYMENT_ANSWER;
  return {
    overline: `The check for ${formatNumber(inputs.headCount)} head`,
    figure: formatUsd(offer.netTotalUsd, 0),
    details: [
      `${formatUsd(offer.netPerHeadUsd)} a head · ${formatUsd(offer.pricePerCwt)}/cwt`,
      comparison
        ? `${formatDifference(comparison.differenceUsd)} ${formatSaleReference(barnPrice, today)}`
        : NO_BARN_PRICE_TEXT,
    ],
  };
}

function OfferResults({ inputs, offer, calves, barnPrice, comparison, onOpenBreakEven }) {
  return (
    <>
      <OfferBreakdown inputs={inputs} offer={offer} />
      <BarnPriceCard calves={calves} price={barnPrice}>
        <OfferComparison
          offer={offer}
          headCount={inputs.headCount}
          bucket={barnPrice?.bucket}
          comparison={comparison}
        />
      </BarnPriceCard>
      <Button
        label="What can a feedlot pay?"
        icon="calculator-outline"
        variant="outline"
        onPress={() =>
          onOpenBreakEven({
            ...calves,
            weightLb: Math.round(calves.weightLb),
            pricePerCwt: offer.pricePerCwt,
          })
        }
      />
    </>
  );
}

export default function OfferScreen({ navigation }) {
  const today = useToday();
  const auctions = useAuctions();
  const form = useOfferForm(OFFER_FIELDS);
  const evaluation = form.inputs && evaluateOffer(form.inputs, auctions);
  return (
    <CalculatorScreen
      form={form}
      answer={evaluation && buildAnswer(evaluation, today)}
      sources={auctions.map((auction) => auction.source)}
      resetMessage="This clears the offer that you typed."
    >
      <OfferFields form={form} />
      {evaluation?.offer.netPerHeadUsd > 0 ? (
        <OfferResults
          {...evaluation}
          onOpenBreakEven={(offer) => navigation.navigate('BreakEven', { offer })}
        />
      ) : null}
    </CalculatorScreen>
  );
}
