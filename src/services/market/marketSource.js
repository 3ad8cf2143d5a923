import { createAuctionSource } from './auctions/auctionSource';
import { createSignalSource } from './signalSource';

export function createMarketSource(dependencies) {
  return { ...createAuctionSource(dependencies), ...createSignalSource(dependencies) };
}
