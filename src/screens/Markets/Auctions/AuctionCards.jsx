export default function AuctionCards() {
  return null;
}
