import pLimit from 'p-limit';
import { isSameLocation } from '../../domain/weather/weatherLocation';
import { createObservable } from '../observable';

const INDEX_KEY = 'weather/locations';
const RESOURCE_NAMES = ['snapshot', 'namedPeriods', 'alerts'];

export const RESOURCE_KEY_PREFIX = 'weather/forecasts/';

/** The key holds the coordinates, so one location can never read the forecast of another. */
export function buildResourceKey({ locationKey, lat, lon }, resourceName) {
  return `${RESOURCE_KEY_PREFIX}${locationKey}/${lat},${lon}/${resourceName}`;
}

/**
 * Keeps the cache to one ranch location and one current location. The snapshot is `{ ranch, current }`, the
 * locations that have stored data, and is null until `loadLocations` resolves.
 */
export function createStoredLocations({ cache }) {
  const { getSnapshot, subscribe, setValue } = createObservable(null);
  const enqueue = pLimit(1);

  async function readLocations() {
    if (!getSnapshot()) setValue((await cache.readEntry(INDEX_KEY))?.data ?? { ranch: null, current: null });
    return getSnapshot();
  }

  /** Records `location`, and removes the entries of the previous one with the same `locationKey`. */
  function replaceLocation(location) {
    return enqueue(async () => {
      const locations = await readLocations();
      const previousLocation = locations[location.locationKey];
      if (isSameLocation(previousLocation, location)) return;
      if (previousLocation) {
        await cache.removeEntries(RESOURCE_NAMES.map((name) => buildResourceKey(previousLocation, name)));
      }
      const entry = await cache.writeEntry(INDEX_KEY, { ...locations, [location.locationKey]: location });
      setValue(entry.data);
    });
  }

  return { getSnapshot, subscribe, loadLocations: () => enqueue(readLocations), replaceLocation };
}
