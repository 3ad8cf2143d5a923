import { DAY_MS } from '../../constants/durations';
import { isSameLocation } from '../../domain/weather/weatherLocation';
import { waitForDelay } from '../../utils/scheduling';
import { UnreachableError } from '../sourceErrors';
import { parsePoint } from './parsePoint';

const API_URL = 'https://api.weather.gov';
const REQUEST_OPTIONS = { headers: { Accept: 'application/geo+json' } };
const RETRY_DELAYS_MS = [500, 1500];
const POINT_MAX_AGE_MS = DAY_MS;

/** NWS has no forecast for the location. As with any UnreachableError, stored data stays on screen. */
export class NoCoverageError extends UnreachableError {
  constructor(message, options) {
    super(message, options);
    this.name = 'NoCoverageError';
  }
}

/** The requests to api.weather.gov. One point, which maps coordinates to URLs, is stored per `locationKey`. */
export function createNwsClient({ httpClient, cache }) {
  const pendingPoints = new Map();

  /** NWS often answers 500 or 503 and succeeds a moment later. */
  async function getJson(url, retryDelaysMs = RETRY_DELAYS_MS) {
    try {
      return await httpClient.getJson(url, REQUEST_OPTIONS);
    } catch (error) {
      if (!(error.status >= 500) || retryDelaysMs.length === 0) throw error;
      await waitForDelay(retryDelaysMs[0]);
      return getJson(url, retryDelaysMs.slice(1));
    }
  }

  const getPointKey = (location) => `weather/points/${location.locationKey}`;

  async function downloadPoint(url, location) {
    try {
      const point = { ...location, ...parsePoint(await getJson(url)) };
      await cache.writeEntry(getPointKey(location), point);
      return point;
    } catch (error) {
      throw error.status === 404
        ? new NoCoverageError(`${url} is outside coverage`, { cause: error })
        : error;
    }
  }

  /** The grid and the named periods load together, and share one request for their point. */
  function requestPoint(location) {
    const url = `${API_URL}/points/${location.lat},${location.lon}`;
    const pendingKey = `${location.locationKey} ${url}`;
    if (!pendingPoints.has(pendingKey)) {
      const request = downloadPoint(url, location).finally(() => pendingPoints.delete(pendingKey));
      pendingPoints.set(pendingKey, request);
    }
    return pendingPoints.get(pendingKey);
  }

  async function getPoint(location, urlField) {
    const entry = await cache.readEntry(getPointKey(location));
    if (!isSameLocation(entry?.data, location) || !entry.data[urlField]) return requestPoint(location);
    if (cache.isEntryFresh(entry, POINT_MAX_AGE_MS)) return entry.data;
    // Points rarely change, so an old one serves while its own endpoint is failing.
    return requestPoint(location).catch(() => entry.data);
  }

  async function followPoint(point, urlField) {
    if (!point[urlField] || !point.timeZone)
      throw new NoCoverageError(`Point has no ${urlField} or timeZone`);
    return { point, response: await getJson(point[urlField]) };
  }

  /** Resolves to `{ point, response }` for the 'gridUrl' or the 'forecastUrl' of `location`. */
  async function getForecast(location, urlField) {
    const point = await getPoint(location, urlField);
    try {
      return await followPoint(point, urlField);
    } catch (error) {
      if (error.status !== 404) throw error;
      // NWS renumbers its grid cells from time to time.
      return followPoint(await requestPoint(location), urlField);
    }
  }

  function getAlerts({ lat, lon }) {
    return getJson(`${API_URL}/alerts/active?point=${lat},${lon}`);
  }

  return { getForecast, getAlerts };
}
