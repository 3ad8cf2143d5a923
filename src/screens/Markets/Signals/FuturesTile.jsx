import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import ChangeLabel from '../../../components/ChangeLabel';
import Columns from '../../../components/Columns';
import SourceState from '../../../components/SourceState';
import { colors, spacing } from '../../../constants/theme';
import { COMMODITIES } from '../../../domain/signals/commodities';
import { useToday } from '../../../hooks/useClock';
import { useWindowQuotes } from '../../../hooks/useWindowQuotes';
import { formatDate, formatDateAs, formatMonth } from '../../../utils/formatDates';
import { formatNumber } from '../../../utils/formatNumbers';
import { formatChangeSince } from './signalText';

const PLACEHOLDERS_BY_STATUS = {
  loading: 'Loading…',
  ready: 'Not published',
  offline: 'Nothing saved yet',
  unavailable: 'Source unavailable',
};

const isDisplayable = (source) => source.data !== null && source.status !== 'unavailable';

function QuoteColumn({ commodity, status, selection }) {
  const today = useToday();
  const { shortName, fractionDigits } = COMMODITIES[commodity];
  if (!selection) {
    return (
      <View>
        <AppText variant="caption">{shortName}</AppText>
        <AppText variant="caption" color={status === 'unavailable' ? colors.warning : colors.text}>
          {PLACEHOLDERS_BY_STATUS[status]}
        </AppText>
      </View>
    );
  }
  const { quote } = selection;
  return (
    <View>
      <AppText variant="caption">{`${shortName} · ${formatDateAs(quote.contractMonth, 'MMM')}`}</AppText>
      <AppText variant="heading">{formatNumber(quote.last, fractionDigits)}</AppText>
      <ChangeLabel change={quote.change} fractionDigits={fractionDigits} />
      {quote.changeSince ? <AppText variant="caption">{formatChangeSince(quote, today)}</AppText> : null}
    </View>
  );
}

function SourceLine({ name, selection }) {
  const today = useToday();
  if (!selection) return null;
  const { commodity, quoteTime } = selection.quote;
  const { sourceLabel } = COMMODITIES[commodity];
  return <AppText variant="caption">{`${name}: ${sourceLabel}, ${formatDate(quoteTime, today)}`}</AppText>;
}

function CattleSourceLines({ live, feeder }) {
  if (live?.quote.quoteTime === feeder?.quote.quoteTime) return <SourceLine name="Cattle" selection={live} />;
  return (
    <>
      <SourceLine name="Live" selection={live} />
      <SourceLine name="Feeder" selection={feeder} />
    </>
  );
}

function FuturesStrip({ signals, onPress }) {
  const { cattleFutures, corn: cornFutures } = signals;
  const windowQuotes = useWindowQuotes(signals);
  const { live, feeder } = isDisplayable(cattleFutures) ? windowQuotes : {};
  const corn = isDisplayable(cornFutures) ? windowQuotes.corn : null;

  return (
    <Card onPress={onPress}>
      <CardHeader title="Futures" caption="$/cwt, corn $/bu" />
      <Columns gap={spacing.sm}>
        <QuoteColumn commodity="LE" status={cattleFutures.status} selection={live} />
        <QuoteColumn commodity="GF" status={cattleFutures.status} selection={feeder} />
        <QuoteColumn commodity="ZC" status={cornFutures.status} selection={corn} />
      </Columns>
      <View>
        {live?.isBeyondLastRow ? (
          <AppText variant="caption" color={colors.warning}>
            {`No Live price for ${formatMonth(live.targetMonth)} yet; ${formatMonth(live.quote.contractMonth)} is the farthest.`}
          </AppText>
        ) : null}
        <CattleSourceLines live={live} feeder={feeder} />
        <SourceLine name="Corn" selection={corn} />
      </View>
    </Card>
  );
}

/** Cattle and corn are separate sources, so the strip shows as long as either has data. */
export default function FuturesTile({ signals, onPress }) {
  const sources = [signals.cattleFutures, signals.corn];
  const leadingSource =
    sources.find(isDisplayable) ?? sources.find(({ status }) => status === 'loading') ?? sources[0];
  const refresh = () => Promise.all(sources.map((source) => source.refresh()));
  return (
    <SourceState source={{ ...leadingSource, refresh }} title="Futures">
      {() => <FuturesStrip signals={signals} onPress={onPress} />}
    </SourceState>
  );
}
