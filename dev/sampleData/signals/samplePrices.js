import { isWeekend } from 'date-fns/isWeekend';
import { DAY_MS, HOUR_MS } from '../../../src/constants/durations';
import { addDaysToDate, toDateString, toTime } from '../../../src/utils/dates';
import { getSampleNoise } from '../sampleNoise';

export const PUBLICATION_DELAY_MS = 15 * HOUR_MS;

/** A price near `basePrice` on `date`: a yearly wave, a shorter wave and daily noise that depends on `name`. */
export function getSamplePrice(name, basePrice, date) {
  const dayNumber = Math.round(toTime(date) / DAY_MS);
  const phase = getSampleNoise(name);
  const waves = 0.035 * Math.sin(dayNumber / 58 + phase / 2) + 0.012 * Math.sin(dayNumber / 9 + phase);
  return basePrice * (1 + waves + 0.003 * getSampleNoise(name, date));
}

/** The last `dayCount` weekdays whose afternoon report is published at `now`, newest first. */
export function listTradingDates(now, dayCount) {
  const dates = [];
  let date = toDateString(now - PUBLICATION_DELAY_MS);
  for (; dates.length < dayCount; date = addDaysToDate(date, -1)) {
    if (!isWeekend(toTime(date))) dates.push(date);
  }
  return dates;
}
