import { SAMPLE_ENDPOINTS } from '../../dev/sampleData/sampleEndpoints';
import { SAMPLE_CONFIG, SAMPLE_CURRENT_LOCATION } from '../../dev/sampleData/sampleSettings';
import { createFakeClock } from './fakeClock';
import { createFakeDialogs } from './fakeDialogs';
import { createFakeFiles } from './fakeFiles';
import { createFakeLocation } from './fakeLocation';
import { createFakeNetwork } from './fakeNetwork';
import { createFakePhotos } from './fakePhotos';
import { createFakeStorage } from './fakeStorage';

const DEFAULT_TEST_TIME = '2026-10-22T09:30:00-06:00';

/**
 * An in-memory counterpart of `createDevicePlatform`, with controls for tests: `network`, `openedUrls` and
 * `deviceEvents`. It imports no React Native code, so scripts can use it too.
 */
export function createFakePlatform({ now = DEFAULT_TEST_TIME, config, ...overrides } = {}) {
  const clock = createFakeClock(now);
  const network = createFakeNetwork({ endpoints: SAMPLE_ENDPOINTS, clock });
  const openedUrls = [];
  const deviceEvents = [];
  let idCount = 0;

  function createId() {
    idCount += 1;
    const prefix = (Math.imul(idCount, 2654435761) >>> 0).toString(16).padStart(8, '0');
    return `${prefix}-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
  }

  return {
    config: { ...SAMPLE_CONFIG, ...config },
    fetch: network.fetch,
    storage: createFakeStorage(),
    clock,
    createId,
    networkStatus: network.networkStatus,
    location: createFakeLocation(SAMPLE_CURRENT_LOCATION),
    photos: createFakePhotos(),
    files: createFakeFiles(),
    dialogs: createFakeDialogs(),
    haptics: {
      playSuccess: () => deviceEvents.push('successHaptic'),
      playWarning: () => deviceEvents.push('warningHaptic'),
    },
    openUrl: async (url) => openedUrls.push(url),
    openSystemSettings: () => deviceEvents.push('systemSettingsOpened'),
    network,
    openedUrls,
    deviceEvents,
    ...overrides,
  };
}
