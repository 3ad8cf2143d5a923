import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ChangeLabel from '../../../components/ChangeLabel';
import LineChart from '../../../components/charts/LineChart';
import Figure from '../../../components/Figure';
import Notice from '../../../components/Notice';
import { colors } from '../../../constants/theme';
import { COMMODITIES, formatQuoteSource } from '../../../domain/signals/commodities';
import { useToday } from '../../../hooks/useClock';
import { toTime } from '../../../utils/dates';
import { formatDate, formatDateAs, formatMonth } from '../../../utils/formatDates';
import { formatChangeSince, formatQuotePrice, formatUsdTick } from './signalText';

const describeQuote = (quote) => `${formatQuotePrice(quote)} for ${formatMonth(quote.contractMonth)}`;

function describeSelection({ quote, targetMonth, isBeyondLastRow }) {
  const month = formatMonth(targetMonth);
  if (isBeyondLastRow) return 'The farthest month published';
  return {
    LE: `For cattle that finish in ${month}`,
    GF: `The nearest month to placing in ${month}`,
    ZC: `For feed from ${month}`,
  }[quote.commodity];
}

/** The quote that `selection` names, above the curve of all `quotes` of its commodity. */
export default function FuturesCurveCard({ quotes, selection }) {
  const today = useToday();
  const { quote, targetMonth, isBeyondLastRow } = selection;
  const { name, unit, fractionDigits, sourceLabel } = COMMODITIES[quote.commodity];
  const points = quotes.map(({ contractMonth, last }) => ({ x: toTime(contractMonth), y: last }));

  return (
    <>
      {isBeyondLastRow ? (
        <Notice
          tone="warning"
          message={`No price is published for ${formatMonth(targetMonth)} yet`}
          detail={`The break-even uses ${formatMonth(quote.contractMonth)}, the farthest month, until there is one.`}
        />
      ) : null}
      <Card>
        <View>
          <AppText variant="caption">{formatQuoteSource(quote)}</AppText>
          <Figure
            value={formatQuotePrice(quote)}
            unit={`${unit.slice(1)} · ${formatDate(quote.quoteTime, today)}`}
            variant="figureLarge"
          />
          <ChangeLabel
            change={quote.change}
            fractionDigits={fractionDigits}
            suffix={formatChangeSince(quote, today)}
          />
          <AppText>{describeSelection(selection)}</AppText>
        </View>
        <LineChart
          series={[{ label: sourceLabel, color: colors.action, points, hasMarkers: true }]}
          summary={`${name}, ${sourceLabel} by month, from ${describeQuote(quotes[0])} to ${describeQuote(quotes.at(-1))}`}
          highlightX={isBeyondLastRow ? null : toTime(quote.contractMonth)}
          formatX={formatMonth}
          formatXTick={(time) => formatDateAs(time, 'MMM ’yy')}
          formatY={(last) => formatQuotePrice({ ...quote, last })}
          formatYTick={formatUsdTick}
          height={170}
        />
      </Card>
    </>
  );
}
