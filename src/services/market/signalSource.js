import { HOUR_MS } from '../../constants/durations';
import { loadCutout, loadFedCash } from './datamart/datamartLoaders';
import { loadCattleFutures } from './futures/cattleFuturesLoader';
import { loadCorn } from './futures/cornLoader';
import { loadShare } from './share/shareLoader';

const MAX_AGE_MS = 6 * HOUR_MS;

/** `signalResources` holds one resource per signal. `useMarketSignals` documents their data. */
export function createSignalSource(dependencies) {
  function createResource(name, loadData) {
    return {
      key: `signals/${name}`,
      maxAgeMs: MAX_AGE_MS,
      load: (previousData) => loadData(dependencies, previousData),
    };
  }

  return {
    signalResources: {
      share: createResource('share', loadShare),
      cattleFutures: createResource('cattleFutures', loadCattleFutures),
      corn: createResource('corn', loadCorn),
      fedCash: createResource('fedCash', loadFedCash),
      cutout: createResource('cutout', loadCutout),
    },
  };
}
