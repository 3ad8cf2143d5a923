// A "timestamp" is an ISO 8601 time with the UTC offset of the forecast's location, as NWS writes them:
// `2026-10-22T09:00:00-06:00`. It holds the instant and the local clock, so display needs no time zone lookup.
import { bisector, range } from 'd3-array';
import { HOUR_MS, MINUTE_MS } from '../../constants/durations';
import { formatDateAs } from '../../utils/formatDates';

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d+)?(?:Z|[+-]\d\d:\d\d)$/;
const CLOCK_TEXT_PATTERN = /(\d+)\/(\d+)\/(\d+)\D+(\d+):(\d+)\s*([AP]M)?/;
const CLOCK_FIELDS = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
};

export function isTimestamp(value) {
  return typeof value === 'string' && TIMESTAMP_PATTERN.test(value) && Number.isFinite(Date.parse(value));
}

/** Hermes on iOS has no reliable `formatToParts`, and can follow the phone's 12 or 24 hour setting. */
function readOffsetMinutes(formatter, time) {
  const [, month, day, year, clockHour, minute, meridiem] = CLOCK_TEXT_PATTERN.exec(formatter.format(time));
  const hour = meridiem ? (clockHour % 12) + (meridiem === 'PM' ? 12 : 0) : clockHour % 24;
  return (Date.UTC(year, month - 1, day, hour, minute) - time) / MINUTE_MS;
}

function buildTimestamp(time, offsetMinutes) {
  const localClock = new Date(time + offsetMinutes * MINUTE_MS).toISOString().slice(0, 19);
  const offsetClock = new Date(Math.abs(offsetMinutes) * MINUTE_MS).toISOString().slice(11, 16);
  return `${localClock}${offsetMinutes < 0 ? '-' : '+'}${offsetClock}`;
}

/**
 * Returns the timestamps in `timeZone` of `hourCount` hours from the whole hour `startTime`. The span may hold
 * one clock change, which is found by bisection because each Intl call is slow on Hermes.
 */
export function listHourTimestamps(startTime, hourCount, timeZone) {
  const formatter = new Intl.DateTimeFormat('en-US', { ...CLOCK_FIELDS, timeZone });
  const times = range(hourCount).map((index) => startTime + index * HOUR_MS);
  const firstOffset = readOffsetMinutes(formatter, times[0]);
  const lastOffset = readOffsetMinutes(formatter, times.at(-1));
  const changeIndex =
    firstOffset === lastOffset
      ? 0
      : bisector((time) => Number(readOffsetMinutes(formatter, time) === lastOffset)).left(times, 1);
  return times.map((time, index) => buildTimestamp(time, index < changeIndex ? firstOffset : lastOffset));
}

export function getLocalDate(timestamp) {
  return timestamp.slice(0, 10);
}

export function getLocalHour(timestamp) {
  return Number(timestamp.slice(11, 13));
}

/** "6 AM" or "10:15 PM" */
export function formatClockTime(timestamp) {
  const hour = getLocalHour(timestamp);
  const minutes = timestamp.slice(13, 16);
  return `${hour % 12 || 12}${minutes === ':00' ? '' : minutes} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "Fri 6 AM" */
export function formatWeekdayTime(timestamp) {
  return `${formatDateAs(getLocalDate(timestamp), 'EEE')} ${formatClockTime(timestamp)}`;
}
