import { group, max, range, sum } from 'd3-array';
import { DAY_MS, HOUR_MS } from '../../constants/durations';
import { addDaysToDate } from '../../utils/dates';
import { getLocalDate, getLocalHour } from './timestamps';

const OUTLOOK_DAY_COUNT = 5;
const LAST_HOUR_OF_DAY = 23;

/** Returns the hourly periods of `snapshot` from the one that holds `time`, or none when no period holds it. */
export function listUpcomingHours(snapshot, time) {
  const index = Math.floor((time - Date.parse(snapshot.periods[0].start)) / HOUR_MS);
  return index < 0 ? [] : snapshot.periods.slice(index);
}

/** NWS offices update several times a day, but the API can keep serving a forecast that is days old. */
export function isForecastOutdated(snapshot, time) {
  return time - Date.parse(snapshot.updatedAt) > DAY_MS;
}

/** Returns the sum of `field` over `records`, or null when none has a value. */
export function sumKnownValues(records, field) {
  return records.some((record) => record[field] !== null) ? sum(records, (record) => record[field]) : null;
}

function summarizeDay(date, hours) {
  const reachesMidnight = hours.length > 0 && getLocalHour(hours.at(-1).start) === LAST_HOUR_OF_DAY;
  return {
    date,
    precipPct: max(hours, (hour) => hour.precipPct) ?? null,
    precipIn: sumKnownValues(hours, 'precipIn'),
    snowIn: sumKnownValues(hours, 'snowIn'),
    isAmountComplete: reachesMidnight && hours.every((hour) => hour.precipIn !== null),
  };
}

/** Returns five local days from the first of `hours`. A day's chance is its maximum; null means unknown. */
export function buildPrecipitationOutlook(hours) {
  const hoursByDate = group(hours, (hour) => getLocalDate(hour.start));
  const firstDate = getLocalDate(hours[0].start);
  return range(OUTLOOK_DAY_COUNT)
    .map((dayIndex) => addDaysToDate(firstDate, dayIndex))
    .map((date) => summarizeDay(date, hoursByDate.get(date) ?? []));
}
