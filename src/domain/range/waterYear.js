// A water year runs from October 1 to September 30, and has the number of the year in which it ends.
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { addDaysToDate, toDateString, toTime } from '../../utils/dates';

export function getWaterYear(dateOrMonth) {
  const year = Number(dateOrMonth.slice(0, 4));
  return dateOrMonth.slice(5, 7) >= '10' ? year + 1 : year;
}

export function getWaterYearStart(waterYear) {
  return `${waterYear - 1}-10-01`;
}

export function getWaterYearEnd(waterYear) {
  return `${waterYear}-09-30`;
}

export function getWaterYearDate(waterYear, dayIndex) {
  return addDaysToDate(getWaterYearStart(waterYear), dayIndex);
}

export function listWaterYearDates(waterYear) {
  const interval = { start: toTime(getWaterYearStart(waterYear)), end: toTime(getWaterYearEnd(waterYear)) };
  return eachDayOfInterval(interval).map(toDateString);
}
