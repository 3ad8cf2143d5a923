import { DAY_MS } from '../../src/constants/durations';
import { listEnabledAuctions } from '../../src/domain/auctions/sales';
import { createSources } from '../../src/services/createServices';
import { createFakeNetwork } from '../../test/fakes/fakeNetwork';
import { SAMPLE_ENDPOINTS } from './sampleEndpoints';

/** Uses a separate network, which the failure modes of the dev menu do not affect. */
function createSeedSources(platform, clock) {
  const { fetch } = createFakeNetwork({ endpoints: SAMPLE_ENDPOINTS, clock });
  return createSources({ ...platform, fetch, clock });
}

/** Stores `saleCount` earlier sales of each auction in `settings`, and last week's futures. */
export async function seedMarketHistory(platform, settings, saleCount) {
  const { marketSource } = createSeedSources(platform, platform.clock);
  for (const auction of listEnabledAuctions(settings)) {
    await marketSource.downloadEarlierSales(auction, saleCount);
  }

  const { cache, marketSource: earlierSource } = createSeedSources(platform, {
    now: () => platform.clock.now() - 7 * DAY_MS,
  });
  await cache.refreshResource(earlierSource.signalResources.cattleFutures);
  await cache.refreshResource(earlierSource.signalResources.corn);
}
