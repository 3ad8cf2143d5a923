import { AUCTIONS } from '../../src/constants/auctions';
import { createSources } from '../../src/services/createServices';
import { createFakeNetwork } from '../../test/fakes/fakeNetwork';
import { AUCTION_ENDPOINTS } from './auctionEndpoints';

const SALE_COUNT = 8;

/** Stores earlier Billings sales, through a separate network that the dev failure modes do not affect. */
export async function seedSampleSaleHistory(platform) {
  const { fetch } = createFakeNetwork({ endpoints: AUCTION_ENDPOINTS, clock: platform.clock });
  const { marketSource } = createSources({ ...platform, fetch });
  for (const auction of AUCTIONS.filter(({ isDefault }) => isDefault)) {
    await marketSource.downloadEarlierSales(auction, SALE_COUNT);
  }
}
