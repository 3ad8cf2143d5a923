// A "location" is `{ locationKey, lat, lon }`, where `locationKey` is 'ranch' or 'current'.
import { roundTo } from '../../utils/numbers';

// 0.01° is about 1 km. Forecast cells are 2.5 km wide, so the weather service needs no finer position.
const COORDINATE_FRACTION_DIGITS = 2;
const SAME_FORECAST_DISTANCE_KM = 2;
const KM_PER_DEGREE = 111.2;

function createLocation(locationKey, { lat, lon }) {
  return {
    locationKey,
    lat: roundTo(lat, COORDINATE_FRACTION_DIGITS),
    lon: roundTo(lon, COORDINATE_FRACTION_DIGITS),
  };
}

function calculateDistanceKm(first, second) {
  const longitudeScale = Math.cos((first.lat * Math.PI) / 180);
  return KM_PER_DEGREE * Math.hypot(first.lat - second.lat, (first.lon - second.lon) * longitudeScale);
}

export function isSameLocation(first, second) {
  return first?.lat === second.lat && first?.lon === second.lon;
}

/** Returns null until the settings have both coordinates. */
export function getRanchLocation({ ranchLat, ranchLon }) {
  if (ranchLat === null || ranchLon === null) return null;
  return createLocation('ranch', { lat: ranchLat, lon: ranchLon });
}

/**
 * Chooses the location to forecast for the phone's `coordinates`, which are null without a fix. Near
 * `storedLocation` it keeps that one, so that GPS drift does not discard the stored forecast. `isCurrent` is
 * false when the stored location stands in for an unknown position, or for one that cannot be loaded offline.
 */
export function chooseCurrentLocation({ coordinates, storedLocation, isOnline }) {
  if (!coordinates) return { location: storedLocation, isCurrent: false };
  if (storedLocation) {
    const isNearby = calculateDistanceKm(coordinates, storedLocation) <= SAME_FORECAST_DISTANCE_KM;
    if (isNearby || !isOnline) return { location: storedLocation, isCurrent: isNearby };
  }
  return { location: createLocation('current', coordinates), isCurrent: true };
}
