import AppText from '../../../components/AppText';
import Columns from '../../../components/Columns';
import { describeDailyGain, TYPICAL_GAIN_LABEL } from '../../../domain/calculators/dailyGain';
import { formatMonth } from '../../../utils/formatDates';
import { formatNumber } from '../../../utils/formatNumbers';
import CalculatorField from './CalculatorField';

export const BREAK_EVEN_FIELDS = {
  placementWeightLb: { label: 'Placement weight', unit: 'lb' },
  finishWeightLb: { label: 'Finish weight', unit: 'lb' },
  daysOnFeed: { label: 'Days on feed', unit: 'days', isInteger: true },
  fedPricePerCwt: { label: 'Fed price', unit: '$/cwt', fractionDigits: 2 },
  cornPricePerBushel: { label: 'Corn price', unit: '$/bu', fractionDigits: 2 },
  feedConversion: { label: 'Feed conversion', unit: 'lb/lb', fractionDigits: 1 },
  nonFeedCostPerHead: { label: 'Non-feed cost', unit: '$/head' },
  interestRatePct: { label: 'Interest rate', unit: '%' },
  deathLossPct: { label: 'Death loss', unit: '%' },
};

function describeFedPrice({ live, finishMonth }) {
  if (!live) return 'No fed price is saved on this phone. Type a Live Cattle futures quote.';
  const month = formatMonth(finishMonth);
  const timing = live.isBeyondLastRow
    ? `These cattle finish in ${month}, past USDA’s last price, so that one is filled in.`
    : `These cattle finish in ${month}.`;
  return `${timing} Have a futures quote? Type it over the fed price.`;
}

function DaysOnFeedField({ form }) {
  const gain = describeDailyGain(form.validValues);
  const suggestedDays = gain?.suggestedDaysOnFeed;
  const warning = suggestedDays ? ', more than cattle put on' : '';
  const hint = gain && `Gain of ${formatNumber(gain.dailyGainLb, 1)} lb a day${warning}`;
  const action = suggestedDays && {
    label: `Use ${suggestedDays} days`,
    detail: TYPICAL_GAIN_LABEL,
    onPress: () => form.setValue('daysOnFeed', String(suggestedDays)),
  };
  return <CalculatorField form={form} name="daysOnFeed" hint={hint} action={action} />;
}

export default function BreakEvenFields({ form, windowQuotes }) {
  return (
    <>
      <Columns>
        <CalculatorField form={form} name="placementWeightLb" />
        <CalculatorField form={form} name="finishWeightLb" />
      </Columns>
      <DaysOnFeedField form={form} />
      <Columns>
        <CalculatorField form={form} name="fedPricePerCwt" />
        <CalculatorField form={form} name="cornPricePerBushel" />
      </Columns>
      {form.isTyped('fedPricePerCwt') ? null : (
        <AppText variant="caption">{describeFedPrice(windowQuotes)}</AppText>
      )}
      <Columns>
        <CalculatorField form={form} name="feedConversion" hint="Feed per lb of gain" />
        <CalculatorField form={form} name="nonFeedCostPerHead" hint="Yardage, vet, freight" />
      </Columns>
      <Columns>
        <CalculatorField form={form} name="interestRatePct" />
        <CalculatorField form={form} name="deathLossPct" />
      </Columns>
    </>
  );
}
