export function createAuctionSource() {
  return {};
}
