import { calculateWindChill } from '../windChill';
import { formatTemperature } from './temperature';

const HEAT_INDEX_THRESHOLD_F = 80;

function calculateHumidityAdjustment(tempF, humidityPct) {
  if (humidityPct < 13 && tempF <= 112) {
    return -((13 - humidityPct) / 4) * Math.sqrt((17 - Math.abs(tempF - 95)) / 17);
  }
  if (humidityPct > 85 && tempF <= 87) return ((humidityPct - 85) / 10) * ((87 - tempF) / 5);
  return 0;
}

/** Returns the NWS heat index (the Rothfusz regression) in °F, or null at 80°F and below or without humidity. */
export function calculateHeatIndex({ tempF, humidityPct }) {
  if (tempF === null || humidityPct === null || tempF <= HEAT_INDEX_THRESHOLD_F) return null;
  const regression =
    -42.379 +
    2.04901523 * tempF +
    10.14333127 * humidityPct -
    0.22475541 * tempF * humidityPct -
    0.00683783 * tempF ** 2 -
    0.05481717 * humidityPct ** 2 +
    0.00122874 * tempF ** 2 * humidityPct +
    0.00085282 * tempF * humidityPct ** 2 -
    0.00000199 * tempF ** 2 * humidityPct ** 2;
  return regression + calculateHumidityAdjustment(tempF, humidityPct);
}

/** Returns the wind chill of `hour` where it applies, the heat index where that does, else the air temperature. */
export function calculateFeelsLike(hour) {
  return calculateWindChill(hour) ?? calculateHeatIndex(hour) ?? hour.tempF;
}

/** "Snow likely · feels like −2°" */
export function formatConditions(hour, units) {
  const feelsLike = formatTemperature(calculateFeelsLike(hour), units);
  return hour.text ? `${hour.text} · feels like ${feelsLike}` : `Feels like ${feelsLike}`;
}
