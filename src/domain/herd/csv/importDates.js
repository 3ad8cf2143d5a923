import { buildDateString } from '../../../utils/dates';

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

const WEEKDAY_PATTERN = /^(?:sun|mon|tue|wed|thu|fri|sat)[a-z]*[.,\s]+/;
const TIME_PATTERN = /[t\s,]+\d{1,2}:\d{2}.*$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d{2})$/;
const NAME_FIRST_PATTERN = /^([a-z]{3,})[-/.\s]+(\d{1,2})(?:st|nd|rd|th)?[-/,\s]+'?(\d{4}|\d{2})$/;
const NAME_SECOND_PATTERN = /^(\d{1,2})(?:st|nd|rd|th)?[-/.\s]*([a-z]{3,})[-/.,\s]*(\d{4}|\d{2})$/;

function stripWeekdayAndTime(text) {
  return text.toLowerCase().replace(WEEKDAY_PATTERN, '').replace(TIME_PATTERN, '');
}

function buildDate(yearText, month, day) {
  let year = Number(yearText);
  if (yearText.length === 2) year += year < EARLIEST_YEAR % 100 ? 2000 : 1900;
  return year >= EARLIEST_YEAR ? buildDateString(year, Number(month), Number(day)) : null;
}

function getMonthNumber(name) {
  return MONTH_NAMES.findIndex((monthName) => monthName.startsWith(name)) + 1;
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
 * Dates are month first, as in the US. That is in doubt when no date in `texts` confirms it, and some date
 * either cannot be month first (14/3/2026) or has the dots of European dates.
 */
export function isDateOrderInDoubt(texts) {
  const matches = texts.map((text) => YEAR_LAST_PATTERN.exec(stripWeekdayAndTime(text))).filter(Boolean);
  const isOnlyValidAs = (dateOrder, dayText, text) =>
    Number(dayText) > 12 && parseSpreadsheetDate(text, dateOrder) !== null;
  if (matches.some(([text, , second]) => isOnlyValidAs('monthFirst', second, text))) return false;
  return matches.some(([text, first]) => text.includes('.') || isOnlyValidAs('dayFirst', first, text));
}
