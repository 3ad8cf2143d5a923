import { format } from 'date-fns/format';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constants/durations';
import { toTime } from './dates';

/** Formats a date, a month or epoch milliseconds with a date-fns `pattern`. */
export function formatDateAs(value, pattern) {
  return format(typeof value === 'string' ? toTime(value) : value, pattern);
}

/** "Oct 21" in the year of `today`, and "Oct 21, 2025" in any other year or without `today`. */
export function formatDate(date, today) {
  const isCurrentYear = date.slice(0, 4) === today?.slice(0, 4);
  return formatDateAs(date, isCurrentYear ? 'MMM d' : 'MMM d, yyyy');
}

/** "Wed, Oct 21", with the year as in `formatDate`. */
export function formatWeekdayDate(date, today) {
  return `${formatDateAs(date, 'EEE')}, ${formatDate(date, today)}`;
}

/** "Oct 2026" */
export function formatMonth(month) {
  return formatDateAs(month, 'MMM yyyy');
}

/** "just now", "5 min ago", "6 h ago" or "3 days ago" */
export function formatElapsedTime(time, currentTime) {
  const elapsedMs = currentTime - time;
  if (elapsedMs < MINUTE_MS) return 'just now';
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  if (elapsedMs < 2 * DAY_MS) return `${Math.floor(elapsedMs / HOUR_MS)} h ago`;
  return `${Math.floor(elapsedMs / DAY_MS)} days ago`;
}
