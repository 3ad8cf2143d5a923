import Screen from '../../components/Screen';
import { useAuctions } from '../../hooks/useAuctions';
import { useMarketSignals } from '../../hooks/useMarketSignals';
import AuctionCards from './Auctions/AuctionCards';
import ExtraAuctionCards from './Auctions/ExtraAuctionCards';
import CalculatorShortcuts from './Calculators/CalculatorShortcuts';
import NoMarketData from './NoMarketData';
import SignalTiles from './Signals/SignalTiles';

export default function MarketsHomeScreen() {
  const auctions = useAuctions();
  const signals = useMarketSignals();
  const sources = [...auctions.map((auction) => auction.source), ...Object.values(signals)];
  const isEmpty = sources.every(({ status, data }) => status === 'offline' && data === null);

  if (isEmpty) return <NoMarketData sources={sources} />;
  return (
    <Screen sources={sources}>
      <AuctionCards auctions={auctions} />
      <CalculatorShortcuts />
      <SignalTiles signals={signals} />
      <ExtraAuctionCards auctions={auctions} />
    </Screen>
  );
}
