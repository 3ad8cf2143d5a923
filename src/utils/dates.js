// A "date" is a local calendar day as `yyyy-MM-dd`, a "month" is `yyyy-MM`, and a "time" is epoch
// milliseconds. Dates and months compare and sort as strings.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Returns the local date of `time`, given as epoch milliseconds or a Date. */
export function toDateString(time) {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Returns the epoch milliseconds of local midnight at the start of a date or a month. */
export function toTime(dateOrMonth) {
  return parseISO(dateOrMonth).getTime();
}

export function toMonthString(date) {
  return date.slice(0, 7);
}

/** Returns the date for a 1-based `month`, or null when that day does not exist. */
export function buildDateString(year, month, day) {
  return isExists(year, month - 1, day) ? toDateString(new Date(year, month - 1, day)) : null;
}

export function isDateString(value) {
  const match = typeof value === 'string' && /^(\d{4})-(\d{2})-(\d{2})$/.exec(value);
  return Boolean(match) && isExists(Number(match[1]), Number(match[2]) - 1, Number(match[3]));
}

/** Converts `M/D/YYYY` to a date, or returns null. */
export function parseUsDate(text) {
  const match = /^(\d{1,2})\/(\d{1,2})\/(\d{4})$/.exec(text);
  return match && buildDateString(Number(match[3]), Number(match[1]), Number(match[2]));
}

export function addDaysToDate(date, dayCount) {
  return toDateString(addDays(toTime(date), dayCount));
}

export function addMonthsToMonth(month, monthCount) {
  return toMonthString(toDateString(addMonths(toTime(month), monthCount)));
}

export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(toTime(endDate), toTime(startDate));
}
