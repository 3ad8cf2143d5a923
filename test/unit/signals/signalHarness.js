import { createSources } from '../../../src/services/createServices';
import { createFakePlatform } from '../../fakes/fakePlatform';

/** Wraps the resource `name` of `signalResources`, on the sample network. */
export function createSignalHarness(name, platformOptions) {
  const platform = createFakePlatform(platformOptions);
  const { cache, marketSource } = createSources(platform);
  const resource = marketSource.signalResources[name];
  return {
    clock: platform.clock,
    network: platform.network,
    refreshData: async () => (await cache.refreshResource(resource)).data,
    readStoredData: async () => (await cache.readEntry(resource.key)).data,
    setResponse: (pattern, response) => platform.network.addEndpoint({ pattern, respond: () => response }),
    listRequestUrls: (pattern) =>
      platform.network.requests.map(({ url }) => url).filter((url) => pattern.test(url)),
  };
}
