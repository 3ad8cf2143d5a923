import { MINUTE_MS } from '../../constants/durations';
import { getRanchLocation, isSameLocation } from '../../domain/weather/weatherLocation';
import { UnreachableError } from '../sourceErrors';
import { createNwsClient } from './nwsClient';
import { parseAlerts } from './parseAlerts';
import { parseGrid } from './parseGrid';
import { parseNamedPeriods } from './parseNamedPeriods';
import { buildResourceKey, createStoredLocations } from './storedLocations';

const FORECAST_MAX_AGE_MS = 30 * MINUTE_MS;
const ALERTS_MAX_AGE_MS = 5 * MINUTE_MS;

/** An NWS cache can answer with an older forecast than the one that it served before. */
function selectNewer(forecast, previousForecast) {
  const isOlder = previousForecast && Date.parse(forecast.updatedAt) < Date.parse(previousForecast.updatedAt);
  return isOlder ? previousForecast : forecast;
}

/** The forecast and alerts of a location (see `domain/weather/weatherLocation.js`), as separate resources. */
export function createWeatherSource({ httpClient, cache }) {
  const client = createNwsClient({ httpClient, cache });
  const { readStoredLocation, replaceStoredLocation } = createStoredLocations({ cache });
  const lastRequestedLocations = {};

  function createResource(location, name, maxAgeMs, loadData) {
    const key = buildResourceKey(location, name);

    async function load(previousData) {
      lastRequestedLocations[location.locationKey] = location;
      const data = await loadData(previousData);
      // A late response for the previous location must not evict the forecast of the new one.
      if (!isSameLocation(lastRequestedLocations[location.locationKey], location)) {
        throw new UnreachableError(`The location of ${key} was replaced during its request`);
      }
      await replaceStoredLocation(location);
      return data;
    }

    return { key, maxAgeMs, load };
  }

  /** Its data is `{ locationKey, lat, lon, nearestTown, county, updatedAt, periods }`, with hourly periods. */
  function getSnapshotResource(location) {
    return createResource(location, 'snapshot', FORECAST_MAX_AGE_MS, async (previousSnapshot) => {
      const { point, response } = await client.getForecast(location, 'gridUrl');
      const { nearestTown, county, timeZone } = point;
      return selectNewer(
        { ...location, nearestTown, county, ...parseGrid(response, timeZone) },
        previousSnapshot,
      );
    });
  }

  function getNamedPeriodsResource(location) {
    return createResource(location, 'namedPeriods', FORECAST_MAX_AGE_MS, async (previousForecast) => {
      const { response } = await client.getForecast(location, 'forecastUrl');
      return selectNewer(parseNamedPeriods(response), previousForecast);
    });
  }

  function getAlertsResource(location) {
    return createResource(location, 'alerts', ALERTS_MAX_AGE_MS, async () =>
      parseAlerts(await client.getAlerts(location)),
    );
  }

  /** Returns the resources of the ranch in `settings`, or none when it has no location. */
  function listResources(settings) {
    const location = getRanchLocation(settings);
    if (!location) return [];
    return [getSnapshotResource(location), getNamedPeriodsResource(location), getAlertsResource(location)];
  }

  return {
    getSnapshotResource,
    getNamedPeriodsResource,
    getAlertsResource,
    listResources,
    readStoredLocation,
  };
}
