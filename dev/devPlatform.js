import { Platform } from 'react-native';
import { createDevicePlatform } from '../src/services/device/devicePlatform';
import { createFakeNetwork } from '../test/fakes/fakeNetwork';
import { createBrowserSubstitutes } from './browser/browserSubstitutes';
import { createDevStorage } from './devStorage';
import { SAMPLE_ENDPOINTS } from './sampleData/sampleEndpoints';
import { SAMPLE_CONFIG } from './sampleData/sampleSettings';

/** The device platform with a fake network and separate storage. A browser also gets device substitutes. */
export function createDevPlatform() {
  const devicePlatform = createDevicePlatform({ dataDirectoryName: 'herd-sample' });
  const network = createFakeNetwork({ endpoints: SAMPLE_ENDPOINTS, clock: devicePlatform.clock });
  return {
    ...devicePlatform,
    ...(Platform.OS === 'web' && createBrowserSubstitutes()),
    config: { ...devicePlatform.config, forecastUrl: SAMPLE_CONFIG.forecastUrl },
    storage: createDevStorage(devicePlatform.storage),
    fetch: network.fetch,
    networkStatus: network.networkStatus,
    network,
  };
}
