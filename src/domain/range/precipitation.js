import { cumsum, mean, range, sum } from 'd3-array';
import { addDaysToDate, addMonthsToMonth } from '../../utils/dates';
import { roundTo } from '../../utils/numbers';
import { getWaterYear } from './waterYear';

const NORMAL_YEARS = range(1991, 2021);
const MIN_NORMAL_YEAR_COUNT = 24;
const MONTHS_PER_YEAR = 12;

function listWaterYearMonths(waterYear) {
  return range(MONTHS_PER_YEAR).map((index) => addMonthsToMonth(`${waterYear - 1}-10`, index));
}

function listMonthsSinceOctober(lastMonth) {
  return listWaterYearMonths(getWaterYear(lastMonth)).filter((month) => month <= lastMonth);
}

function calculateNormal(inchesByMonth, month) {
  const values = NORMAL_YEARS.map((year) => inchesByMonth.get(`${year}${month.slice(4)}`));
  return values.filter(Number.isFinite).length >= MIN_NORMAL_YEAR_COUNT ? roundTo(mean(values), 3) : null;
}

/**
 * Compares October through the latest month with the 1991-2020 mean of the same months. The total stops before
 * a missing month. `months` are the last twelve. Returns null when `inchesByMonth` has no total or no normals.
 */
export function buildPrecipitationCondition(inchesByMonth) {
  const lastMonth = [...inchesByMonth.keys()]
    .sort()
    .findLast((candidate) => listMonthsSinceOctober(candidate).every((month) => inchesByMonth.has(month)));
  if (!lastMonth) return null;

  const months = range(1 - MONTHS_PER_YEAR, 1)
    .map((offset) => addMonthsToMonth(lastMonth, offset))
    .map((month) => ({
      month,
      precipIn: inchesByMonth.get(month) ?? null,
      normalIn: calculateNormal(inchesByMonth, month),
    }));
  if (months.some((month) => month.normalIn === null)) return null;

  const waterYearMonths = months.slice(-listMonthsSinceOctober(lastMonth).length);
  const totalIn = sum(waterYearMonths, (month) => month.precipIn);
  const normalIn = sum(waterYearMonths, (month) => month.normalIn);
  return {
    metric: 'wyPrecip',
    value: (totalIn / normalIn) * 100,
    asOf: addDaysToDate(`${addMonthsToMonth(lastMonth, 1)}-01`, -1),
    source: 'NOAA',
    totalIn,
    normalIn,
    months,
  };
}

/** Returns the running `{ month, totalIn, normalIn }` of the whole water year. Later totals are null. */
export function buildPrecipitationHistory({ asOf, months }) {
  const waterYearMonths = listWaterYearMonths(getWaterYear(asOf));
  const records = waterYearMonths.map((month) =>
    months.find((record) => record.month.slice(5) === month.slice(5)),
  );
  const totalsIn = cumsum(records, (record) => record.precipIn);
  const normalsIn = cumsum(records, (record) => record.normalIn);
  return waterYearMonths.map((month, index) => ({
    month,
    totalIn: records[index].month === month ? totalsIn[index] : null,
    normalIn: normalsIn[index],
  }));
}

export function getMonthPercentOfNormal({ precipIn, normalIn }) {
  return precipIn === null ? null : (precipIn / normalIn) * 100;
}
