import { createAuctionSource } from './auctions/auctionSource';
import { createSignalSource } from './signalSource';

export function createMarketSource(dependencies) {
  const auctionSource = createAuctionSource(dependencies);
  const signalSource = createSignalSource(dependencies);
  return {
    ...auctionSource,
    ...signalSource,
    listResources: (settings) => [
      ...auctionSource.listAuctionResources(settings),
      ...Object.values(signalSource.signalResources),
    ],
  };
}
