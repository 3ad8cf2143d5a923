import pLimit from 'p-limit';
import { isSameLocation } from '../../domain/weather/weatherLocation';

const LOCATION_KEY_PREFIX = 'weather/locations/';
const RESOURCE_NAMES = ['snapshot', 'namedPeriods', 'alerts'];

export const RESOURCE_KEY_PREFIX = 'weather/forecasts/';

/** The key holds the coordinates, so one location can never read the forecast of another. */
export function buildResourceKey({ locationKey, lat, lon }, resourceName) {
  return `${RESOURCE_KEY_PREFIX}${locationKey}/${lat},${lon}/${resourceName}`;
}

/** Keeps the cache to one ranch location and one current location. */
export function createStoredLocations({ cache }) {
  const enqueue = pLimit(1);

  /** Resolves to the location of `locationKey` that has stored data, or to null. */
  async function readStoredLocation(locationKey) {
    return (await cache.readEntry(LOCATION_KEY_PREFIX + locationKey))?.data ?? null;
  }

  /** Records `location`, and removes the entries of the previous one with the same `locationKey`. */
  function replaceStoredLocation(location) {
    return enqueue(async () => {
      const previousLocation = await readStoredLocation(location.locationKey);
      if (isSameLocation(previousLocation, location)) return;
      if (previousLocation) {
        await cache.removeEntries(RESOURCE_NAMES.map((name) => buildResourceKey(previousLocation, name)));
      }
      await cache.writeEntry(LOCATION_KEY_PREFIX + location.locationKey, location);
    });
  }

  return { readStoredLocation, replaceStoredLocation };
}
