import SourceState from '../../../components/SourceState';
import { useSettings } from '../../../hooks/useSettings';
import AuctionCard from './AuctionCard';
import MyCalvesCard from './MyCalvesCard';
import MyCalvesPrompt from './MyCalvesPrompt';

/** The top of Markets home: the value of the rancher's calves, and the two Billings auctions. */
export default function AuctionCards({ auctions }) {
  const { myCalves } = useSettings().settings;
  return (
    <>
      {myCalves ? <MyCalvesCard auctions={auctions} myCalves={myCalves} /> : null}
      {auctions
        .filter((auction) => auction.isDefault)
        .map((auction) => (
          <SourceState key={auction.id} source={auction.source} title={auction.name}>
            {({ reportStates }) => (
              <AuctionCard auction={auction} reportStates={reportStates} myCalves={myCalves} />
            )}
          </SourceState>
        ))}
      {myCalves ? null : <MyCalvesPrompt />}
    </>
  );
}
