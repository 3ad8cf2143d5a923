// A station's "season" is `{ triplet, valuesIn, normalsIn, mediansIn }`: arrays of snow water equivalent by day
// of the water year, with null for a missing day. `normalsIn` is the 1991-2020 median from NRCS. `mediansIn`
// is the median of the ten previous water years, and is null until those are downloaded.
import { group, max, mean, median, range } from 'd3-array';
import { SNOW_STATIONS } from '../../constants/snowStations';
import { roundTo } from '../../utils/numbers';
import { getWaterYearDate, getWaterYearStart, listWaterYearDates } from './waterYear';

export const MEDIAN_YEAR_COUNT = 10;
const MIN_MEDIAN_YEAR_COUNT = 7;
// A percentage of a smaller median swings by hundreds of points with one flurry.
const MIN_MEDIAN_IN = 0.5;
const MAX_STATION_LAG_DAYS = 6;

const BASELINE_FIELDS = { '10-year': 'mediansIn', '1991–2020': 'normalsIn' };

export function createSeason(triplet) {
  return { triplet, valuesIn: [], normalsIn: [], mediansIn: null };
}

/** Returns `season` with the `readings` of `waterYear` replacing the stored values of their dates. */
export function mergeReadings(season, readings, waterYear) {
  const dates = listWaterYearDates(waterYear);
  const readingsByDate = new Map(readings.map((reading) => [reading.date, reading]));

  function mergeField(storedValues, field) {
    const values = dates.map((date, dayIndex) =>
      readingsByDate.has(date) ? readingsByDate.get(date)[field] : (storedValues[dayIndex] ?? null),
    );
    return values.slice(0, values.findLastIndex((value) => value !== null) + 1);
  }

  return {
    ...season,
    valuesIn: mergeField(season.valuesIn, 'valueIn'),
    normalsIn: mergeField(season.normalsIn, 'normalIn'),
  };
}

/** Returns the `mediansIn` of `waterYear`. February 29 has too few years, and takes February 28's median. */
export function calculateDailyMedians(readings, waterYear) {
  const startDate = getWaterYearStart(waterYear - MEDIAN_YEAR_COUNT);
  const endDate = getWaterYearStart(waterYear);
  const readingsByMonthDay = group(
    readings.filter(({ date, valueIn }) => date >= startDate && date < endDate && valueIn !== null),
    ({ date }) => date.slice(5),
  );
  return listWaterYearDates(waterYear).map((date) => {
    const dayReadings = readingsByMonthDay.get(date.slice(5).replace('02-29', '02-28')) ?? [];
    if (dayReadings.length < MIN_MEDIAN_YEAR_COUNT) return null;
    const medianIn = median(dayReadings, (reading) => reading.valueIn);
    return roundTo(medianIn, 2);
  });
}

function filterByValue(seasons, field, dayIndex) {
  return seasons.filter((season) => Number.isFinite(season[field]?.[dayIndex]));
}

/** Returns the latest day that has over half of the stations which reported in the last week of data. */
function findReportDayIndex(seasons) {
  const lastDayIndex = max(seasons, (season) => season.valuesIn.length) - 1;
  const dayIndexes = range(lastDayIndex, lastDayIndex - MAX_STATION_LAG_DAYS - 1, -1);
  const countStations = (dayIndex) => filterByValue(seasons, 'valuesIn', dayIndex).length;
  const stationCount = max(dayIndexes, countStations);
  return dayIndexes.find((dayIndex) => countStations(dayIndex) > stationCount / 2) ?? null;
}

/** One figure never mixes baselines. The 10-year median is used unless the other covers more stations. */
function selectBaseline(seasons, dayIndex) {
  const countStations = (field) => filterByValue(seasons, field, dayIndex).length;
  return countStations('mediansIn') >= countStations('normalsIn') ? '10-year' : '1991–2020';
}

function calculatePercentOfMedian(valueIn, medianIn) {
  return medianIn >= MIN_MEDIAN_IN ? (valueIn / medianIn) * 100 : null;
}

/** Returns the seasons that make up the county figure: those with a value and a median, else with a value. */
function selectSeasons(seasons, dayIndex, baseline) {
  const reportingSeasons = filterByValue(seasons, 'valuesIn', dayIndex);
  const comparableSeasons = filterByValue(reportingSeasons, BASELINE_FIELDS[baseline], dayIndex);
  return comparableSeasons.length > 0 ? comparableSeasons : reportingSeasons;
}

function calculateMean(seasons, field, dayIndex) {
  if (filterByValue(seasons, field, dayIndex).length < seasons.length) return null;
  return mean(seasons, (season) => season[field][dayIndex]);
}

/**
 * Returns the county's condition. `value` is the percentage of the median, or null out of season. `valueIn`
 * and `medianIn` are means per station. `asOf` is null when no station has reported.
 */
export function buildSnowpackCondition(seasons, waterYear) {
  const condition = { metric: 'snowpack', value: null, asOf: null, source: 'NRCS', waterYear, seasons };
  const dayIndex = findReportDayIndex(seasons);
  if (dayIndex === null) return condition;

  const baseline = selectBaseline(filterByValue(seasons, 'valuesIn', dayIndex), dayIndex);
  const selectedSeasons = selectSeasons(seasons, dayIndex, baseline);
  const valueIn = calculateMean(selectedSeasons, 'valuesIn', dayIndex);
  const medianIn = calculateMean(selectedSeasons, BASELINE_FIELDS[baseline], dayIndex);
  return {
    ...condition,
    value: calculatePercentOfMedian(valueIn, medianIn),
    asOf: getWaterYearDate(waterYear, dayIndex),
    dayIndex,
    baseline,
    valueIn,
    medianIn,
  };
}

/** Returns the daily means of the stations in the figure. A day that lacks one of them is null. */
export function buildSnowpackHistory({ seasons, dayIndex, baseline }) {
  const selectedSeasons = selectSeasons(seasons, dayIndex, baseline);
  const baselineField = BASELINE_FIELDS[baseline];
  const listMeans = (field, dayCount) =>
    range(dayCount).map((index) => calculateMean(selectedSeasons, field, index));
  return {
    valuesIn: listMeans('valuesIn', dayIndex + 1),
    mediansIn: listMeans(baselineField, selectedSeasons[0][baselineField]?.length ?? 0),
  };
}

/** Returns the county's stations, each with its `valueIn` and `percentOfMedian` on the date of the figure. */
export function listStationValues({ seasons, dayIndex, baseline }) {
  return SNOW_STATIONS.flatMap((station) => {
    const season = seasons.find(({ triplet }) => triplet === station.triplet);
    if (!season) return [];
    const valueIn = season.valuesIn[dayIndex] ?? null;
    const medianIn = season[BASELINE_FIELDS[baseline]]?.[dayIndex];
    const percentOfMedian = valueIn === null ? null : calculatePercentOfMedian(valueIn, medianIn);
    return { ...station, valueIn, percentOfMedian };
  });
}
