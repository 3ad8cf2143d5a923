import { useState } from 'react';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import SegmentedControl from '../../../components/SegmentedControl';
import SourceState from '../../../components/SourceState';
import { COMMODITIES } from '../../../domain/signals/commodities';
import { useMarketSignals } from '../../../hooks/useMarketSignals';
import { useWindowQuotes } from '../../../hooks/useWindowQuotes';
import FuturesCurveCard from './FuturesCurveCard';
import FuturesTable from './FuturesTable';
import PlacementControls from './PlacementControls';

const TABS = Object.entries(COMMODITIES).map(([value, { name }]) => ({ value, label: name }));

function FuturesCurve({ commodity, allQuotes, selection }) {
  if (!selection) {
    return (
      <EmptyState
        icon="trending-up"
        title="No prices published"
        message="USDA skips some days. Pull down to check again after the next trading afternoon."
      />
    );
  }

  const quotes = allQuotes.filter((quote) => quote.commodity === commodity);
  return (
    <>
      <FuturesCurveCard quotes={quotes} selection={selection} />
      <FuturesTable quotes={quotes} highlightedQuote={selection.isBeyondLastRow ? null : selection.quote} />
      {commodity === 'ZC' ? null : (
        <Notice
          message="These are not exchange quotes"
          detail="USDA derives them from CME futures each trading day for its price insurance (LRP). They can differ from the board by several dollars."
        />
      )}
    </>
  );
}

export default function FuturesScreen({ navigation, route }) {
  const signals = useMarketSignals();
  const { placementMonth, live, feeder, corn } = useWindowQuotes(signals);
  const [commodity, setCommodity] = useState(route.params?.commodity ?? 'LE');
  const source = commodity === 'ZC' ? signals.corn : signals.cattleFutures;
  const selection = { LE: live, GF: feeder, ZC: corn }[commodity];

  return (
    <Screen
      sources={[source]}
      footer={
        <Button
          label="Work out the break-even"
          icon="calculator"
          onPress={() => navigation.navigate('BreakEven')}
        />
      }
    >
      <SegmentedControl label="Commodity" options={TABS} value={commodity} onChange={setCommodity} />
      <PlacementControls placementMonth={placementMonth} />
      <SourceState source={source} title={COMMODITIES[commodity].name} layout="screen">
        {({ quotes }) => <FuturesCurve commodity={commodity} allQuotes={quotes} selection={selection} />}
      </SourceState>
    </Screen>
  );
}
