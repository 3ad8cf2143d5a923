import { roundTo } from '../utils/numbers';

const MAX_TEMP_F = 50;
const MIN_WIND_MPH = 3;
const MIN_GUST_EXCESS_MPH = 10;

/** True when the wind chill uses `gustMph`, because it exceeds `windMph` by 10 mph or more. */
export function isGustUsed({ windMph, gustMph }) {
  if (!Number.isFinite(windMph) || !Number.isFinite(gustMph)) return false;
  // Rounding keeps a difference such as 16.4 - 6.4 from falling just short of 10 in binary.
  return roundTo(gustMph - windMph, 6) >= MIN_GUST_EXCESS_MPH;
}

/** Returns the NWS wind chill in °F, or null above 50°F, under 3 mph, or without `tempF` or `windMph`. */
export function calculateWindChill({ tempF, windMph, gustMph }) {
  const speedMph = isGustUsed({ windMph, gustMph }) ? gustMph : windMph;
  if (!Number.isFinite(tempF) || !Number.isFinite(speedMph)) return null;
  if (tempF > MAX_TEMP_F || speedMph < MIN_WIND_MPH) return null;

  const windFactor = speedMph ** 0.16;
  return 35.74 + 0.6215 * tempF - 35.75 * windFactor + 0.4275 * tempF * windFactor;
}
