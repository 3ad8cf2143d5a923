import { addDaysToDate, buildDateString } from '../../../utils/dates';

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const EARLIEST_YEAR = 1970;
// A spreadsheet stores a date as a count of days, and exports that from a cell without a date format.
const SERIAL_ORIGIN = { serial: 36_526, date: '2000-01-01' };

const WEEKDAY_PATTERN = /^(?:sun|mon|tue|wed|thu|fri|sat)[a-z]*[.,\s]+/;
const TIME_PATTERN = /[t\s,]+\d{1,2}:\d{2}.*$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const DIGITS_PATTERN = /^(\d{1,2})(\d{2})(\d{2})$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d{2})$/;
const NAME_FIRST_PATTERN = /^([a-z]{3,})[-/.\s]+(\d{1,2})(?:st|nd|rd|th)?[-/,\s]+'?(\d{4}|\d{2})$/;
const NAME_SECOND_PATTERN = /^(\d{1,2})(?:st|nd|rd|th)?[-/.\s]*([a-z]{3,})[-/.,\s]*(\d{4}|\d{2})$/;
const NUMERIC_PARTIAL_PATTERN = /^(?:(?:0?[1-9]|1[0-2])[-/.])?((?:19|20)\d{2})(?:[-/.](?:0?[1-9]|1[0-2]))?$/;
const NAMED_PARTIAL_PATTERN = /^([a-z]{3,})(?: of)?[-/.,\s]*['’]?(\d{4}|\d{2})$/;
const SEASON_NAMES = ['spring', 'summer', 'fall', 'autumn', 'winter'];

function stripWeekdayAndTime(text) {
  return text.toLowerCase().replace(WEEKDAY_PATTERN, '').replace(TIME_PATTERN, '');
}

function expandYear(yearText) {
  const year = Number(yearText);
  return yearText.length === 2 ? year + (year < EARLIEST_YEAR % 100 ? 2000 : 1900) : year;
}

function buildDate(yearText, month, day) {
  const year = expandYear(yearText);
  return year >= EARLIEST_YEAR ? buildDateString(year, Number(month), Number(day)) : null;
}

function getMonthNumber(name) {
  return MONTH_NAMES.findIndex((monthName) => monthName.startsWith(name)) + 1;
}

/**
 * Returns both readings of five or six digits as `{ serial, monthDayYear }`, each a date up to `today` or null:
 * 41519 is a spreadsheet's day number, or 4/15/19 without slashes. Returns null for any other `text`.
 */
export function parseDigitDates(text, today) {
  const match = DIGITS_PATTERN.exec(stripWeekdayAndTime(text));
  if (!match) return null;
  const [digits, month, day, year] = match;
  const dayCount = Number(digits) - SERIAL_ORIGIN.serial;
  const keepPastDate = (date) => (date && date <= today ? date : null);
  return {
    serial: keepPastDate(digits.length === 5 && dayCount >= 0 && addDaysToDate(SERIAL_ORIGIN.date, dayCount)),
    monthDayYear: keepPastDate(buildDate(year, month, day)),
  };
}

/** Whether one of a column's `texts` can only be a day number, and none only a date without slashes. */
export function isSerialColumn(texts, today) {
  const readings = texts.map((text) => parseDigitDates(text, today)).filter(Boolean);
  return (
    readings.some(({ serial, monthDayYear }) => serial && !monthDayYear) &&
    !readings.some(({ serial, monthDayYear }) => monthDayYear && !serial)
  );
}

/** Returns the year of a date without a day, such as "2018", "3/2018", "Mar-19" or "Spring 2018", or null. */
export function parsePartialDateYear(text) {
  const numeric = NUMERIC_PARTIAL_PATTERN.exec(text);
  if (numeric) return Number(numeric[1]);
  const named = NAMED_PARTIAL_PATTERN.exec(text.toLowerCase());
  return named && (SEASON_NAMES.includes(named[1]) || getMonthNumber(named[1]) > 0)
    ? expandYear(named[2])
    : null;
}

/** Returns the date in `text`, or null. `dateOrder`, 'monthFirst' or 'dayFirst', decides 3/4/2026. */
export function parseSpreadsheetDate(text, dateOrder) {
  const dateText = stripWeekdayAndTime(text);

  const yearFirst = YEAR_FIRST_PATTERN.exec(dateText) ?? COMPACT_PATTERN.exec(dateText);
  if (yearFirst) return buildDate(yearFirst[1], yearFirst[2], yearFirst[3]);

  const yearLast = YEAR_LAST_PATTERN.exec(dateText);
  if (yearLast) {
    const [, first, second, year] = yearLast;
    return dateOrder === 'dayFirst' ? buildDate(year, second, first) : buildDate(year, first, second);
  }

  const nameFirst = NAME_FIRST_PATTERN.exec(dateText);
  if (nameFirst) return buildDate(nameFirst[3], getMonthNumber(nameFirst[1]), nameFirst[2]);

  const nameSecond = NAME_SECOND_PATTERN.exec(dateText);
  return nameSecond && buildDate(nameSecond[3], getMonthNumber(nameSecond[2]), nameSecond[1]);
}

/**
 * Returns the `dateOrder` of a file with the date `texts`, or null when the user must say. Dates are month
 * first, as in the US, unless they suggest otherwise: 14/3/2026, or the dots of European dates.
 */
export function detectDateOrder(texts) {
  const matches = texts.map((text) => YEAR_LAST_PATTERN.exec(stripWeekdayAndTime(text))).filter(Boolean);
  const countProofs = (dateOrder, dayIndex) =>
    matches.filter((match) => Number(match[dayIndex]) > 12 && parseSpreadsheetDate(match[0], dateOrder))
      .length;
  const monthFirstCount = countProofs('monthFirst', 2);
  const dayFirstCount = countProofs('dayFirst', 1);

  // One date against the order of the others may be a typing error.
  if (monthFirstCount > 0) return monthFirstCount >= dayFirstCount ? 'monthFirst' : null;
  if (dayFirstCount > 1) return 'dayFirst';
  return dayFirstCount === 1 || matches.some(([text]) => text.includes('.')) ? null : 'monthFirst';
}
