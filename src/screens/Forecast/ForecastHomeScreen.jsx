import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import SourceState from '../../components/SourceState';
import { useAuctions } from '../../hooks/useAuctions';
import { useForecast } from '../../hooks/useForecast';
import { useMarketSignals } from '../../hooks/useMarketSignals';
import IssueList from './IssueList';
import WeekInNumbers from './WeekInNumbers';

export default function ForecastHomeScreen() {
  // The Billings auctions only, so that the card keeps its length with every barn turned on.
  const auctions = useAuctions().filter((auction) => auction.isDefault);
  const signals = useMarketSignals();
  const forecast = useForecast();
  const { fedCash, cutout, cattleFutures, corn } = signals;
  const sources = [...auctions.map((auction) => auction.source), fedCash, cutout, cattleFutures, corn];

  return (
    <Screen sources={forecast ? [...sources, forecast] : sources}>
      <WeekInNumbers auctions={auctions} signals={signals} />
      {forecast ? (
        <SourceState source={forecast} title="Weekly forecast">
          {({ issues }) => <IssueList issues={issues} />}
        </SourceState>
      ) : (
        <Notice icon="newspaper" message="No forecast publication is connected." />
      )}
    </Screen>
  );
}
