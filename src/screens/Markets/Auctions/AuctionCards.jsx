import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import SourceState from '../../../components/SourceState';
import { useSetting } from '../../../hooks/useSettings';
import AuctionCard from './AuctionCard';
import MyCalvesCard from './MyCalvesCard';
import MyCalvesPrompt from './MyCalvesPrompt';

function SavedSalesButton({ auction }) {
  const navigation = useNavigation();
  if (auction.sales.length === 0) return null;
  return (
    <Button
      label="Saved sales"
      aria-label={`Saved sales of ${auction.name}`}
      icon="pricetag-outline"
      variant="outline"
      onPress={() => navigation.navigate('AuctionSale', { auctionId: auction.id })}
    />
  );
}

/** The top of Markets home: the value of the rancher's calves, and the two Billings auctions. */
export default function AuctionCards({ auctions }) {
  const myCalves = useSetting('myCalves');
  return (
    <>
      {myCalves ? <MyCalvesCard auctions={auctions} myCalves={myCalves} /> : null}
      {auctions
        .filter((auction) => auction.isDefault)
        .map((auction) => (
          <SourceState
            key={auction.id}
            source={auction.source}
            title={auction.name}
            failureFooter={<SavedSalesButton auction={auction} />}
          >
            {({ reportStates }) => (
              <AuctionCard auction={auction} reportStates={reportStates} myCalves={myCalves} />
            )}
          </SourceState>
        ))}
      {myCalves ? null : <MyCalvesPrompt />}
    </>
  );
}
