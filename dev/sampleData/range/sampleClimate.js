import { range } from 'd3-array';
import { DAY_MS } from '../../../src/constants/durations';
import { getSampleNoise } from '../sampleNoise';

/** Returns `{ date, dayNumber }` for each day of a range. `dayNumber` counts days since 1970. */
export function listSampleDays(startDate, endDate) {
  return range(Date.parse(startDate) / DAY_MS, Date.parse(endDate) / DAY_MS + 1).map((dayNumber) => ({
    date: new Date(dayNumber * DAY_MS).toISOString().slice(0, 10),
    dayNumber,
  }));
}

/** Returns a number from -1 to 1 that changes gradually, with one random turn per unit of `position`. */
export function getSmoothNoise(key, position) {
  const index = Math.floor(position);
  const fraction = position - index;
  return getSampleNoise(key, index) * (1 - fraction) + getSampleNoise(key, index + 1) * fraction;
}

/** Returns how wet a county's year is, from -1 to 1, so that the five metrics agree with one another. */
export function getWetness(fips, year) {
  return 0.55 * getSampleNoise('wetness', year) + 0.45 * getSampleNoise('wetness', fips, year);
}

/** Returns a bell curve that is 1 at `peak`. */
export function getBellCurve(position, peak, width) {
  return Math.exp(-(((position - peak) / width) ** 2));
}
