import Screen from '../../components/Screen';
import { useAuctions } from '../../hooks/useAuctions';
import { useMarketSignals } from '../../hooks/useMarketSignals';
import AuctionCards from './Auctions/AuctionCards';
import ExtraAuctionCards from './Auctions/ExtraAuctionCards';
import CalculatorShortcuts from './Calculators/CalculatorShortcuts';
import SignalTiles from './Signals/SignalTiles';

export default function MarketsHomeScreen() {
  const auctions = useAuctions();
  const signals = useMarketSignals();
  return (
    <Screen sources={[...auctions.map((auction) => auction.source), ...Object.values(signals)]}>
      <AuctionCards auctions={auctions} />
      <CalculatorShortcuts />
      <SignalTiles signals={signals} />
      <ExtraAuctionCards auctions={auctions} />
    </Screen>
  );
}
