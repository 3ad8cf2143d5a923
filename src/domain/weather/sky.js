import { DAY_MS } from '../../constants/durations';
import { NIGHT_ICON_COLOR, NIGHT_SKY_COLOR, SKY_STYLES } from '../../constants/skyStyles';

// Ordered by consequence, so that "Mostly Sunny then Chance Snow" shows snow.
const SKY_PATTERNS = [
  ['thunder', /thunder|t-storm/i],
  ['snow', /snow|blizzard|flurries|sleet|freezing (?:rain|drizzle)|wintry|\bice\b/i],
  ['rain', /rain|shower|drizzle|hail/i],
  ['fog', /fog|smoke|haze|dust|sand/i],
  ['partlyCloudy', /partly/i],
  ['cloudy', /cloudy|overcast/i],
  ['clear', /sunny|clear/i],
];
const RADIANS_PER_DEGREE = Math.PI / 180;
const AXIAL_TILT = 23.44 * RADIANS_PER_DEGREE;
const SOLSTICE_TIME = Date.UTC(2024, 5, 21);
const YEAR_MS = 365.2422 * DAY_MS;

/** Returns the `{ color, icon, iconColor }` for a forecast `text` such as "Chance Light Snow". */
export function getSkyStyle(text, isDaytime) {
  const skyKind = SKY_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'unknown';
  const { dayColor, dayIcon, nightIcon, iconColor } = SKY_STYLES[skyKind];
  return isDaytime
    ? { color: dayColor, icon: dayIcon, iconColor }
    : { color: NIGHT_SKY_COLOR, icon: nightIcon, iconColor: NIGHT_ICON_COLOR };
}

/** Accurate to about 20 minutes, which is enough to choose between the sun and the moon. */
export function isSunUp({ lat, lon }, time) {
  const declination = AXIAL_TILT * Math.cos((2 * Math.PI * (time - SOLSTICE_TIME)) / YEAR_MS);
  const hourAngle = (((time % DAY_MS) / DAY_MS) * 360 + lon - 180) * RADIANS_PER_DEGREE;
  const latitude = lat * RADIANS_PER_DEGREE;
  return (
    Math.sin(latitude) * Math.sin(declination) +
      Math.cos(latitude) * Math.cos(declination) * Math.cos(hourAngle) >
    0
  );
}
