import { max, rollup } from 'd3-array';
import {
  buildStreamflowCondition,
  HISTORY_DAYS,
  NO_GAUGE_CONDITION,
  sortGauges,
} from '../../domain/range/streamflow';
import { addDaysToDate } from '../../utils/dates';
import { ParseError } from '../sourceErrors';
import { DAILY_MEAN_STATISTIC, parseFlowNormals, parseFlowReadings, parseGauges } from './streamflowParsers';

const COLLECTIONS_URL = 'https://api.waterdata.usgs.gov/ogcapi/v1/collections/';
const NORMALS_URL = 'https://api.waterdata.usgs.gov/statistics/v0/observationNormals';
const DISCHARGE_QUERY = 'parameter_code=00060';
const DAILY_DISCHARGE_QUERY = `${DISCHARGE_QUERY}&statistic_id=${DAILY_MEAN_STATISTIC}`;

// Carter, Fallon, Garfield, Prairie and Wibaux.
const COUNTIES_WITHOUT_GAUGE = ['30011', '30025', '30033', '30079', '30109'];
// A seasonal gauge is silent all winter. One that is silent for a year is discontinued.
const MAX_SILENT_DAYS = 365;
const MAX_CANDIDATE_COUNT = 5;
const MAX_PAGE_COUNT = 5;

export function hasGauge(fips) {
  return !COUNTIES_WITHOUT_GAUGE.includes(fips);
}

async function requestItems(httpClient, collection, query, parsePage) {
  const items = [];
  let url = `${COLLECTIONS_URL}${collection}/items?f=json&skipGeometry=true&limit=1000&${query}`;
  for (let pageIndex = 0; url; pageIndex += 1) {
    if (pageIndex === MAX_PAGE_COUNT || !url.startsWith(COLLECTIONS_URL)) {
      throw new ParseError(`USGS next link is past MAX_PAGE_COUNT or outside the API: ${url}`);
    }
    const response = await httpClient.getJson(url);
    items.push(...parsePage(response));
    url = response.links?.find((link) => link.rel === 'next')?.href;
  }
  return items;
}

async function findGauges(httpClient, fips, today) {
  if (!hasGauge(fips)) return [];
  const latestQuery = `state_code=30&county_code=${fips.slice(2)}&${DAILY_DISCHARGE_QUERY}&properties=monitoring_location_id,time`;
  const latestReadings = await requestItems(httpClient, 'latest-daily', latestQuery, parseFlowReadings);
  const earliestDate = addDaysToDate(today, -MAX_SILENT_DAYS);
  const lastDatesById = rollup(
    latestReadings.filter((reading) => reading.date >= earliestDate),
    (readings) => max(readings, (reading) => reading.date),
    (reading) => reading.gaugeId,
  );
  if (lastDatesById.size === 0) return [];

  const locationQuery = `id=${[...lastDatesById.keys()].join(',')}&properties=monitoring_location_name,drainage_area`;
  const gauges = await requestItems(httpClient, 'monitoring-locations', locationQuery, parseGauges);
  return sortGauges(
    gauges.map((gauge) => ({ ...gauge, lastDate: lastDatesById.get(gauge.id) })),
    today,
  );
}

/** The statistics API takes a range of `MM-DD`, so a range across New Year needs two requests. */
async function requestNormals(httpClient, gaugeId, startDate, endDate) {
  const [start, end] = [startDate.slice(5), endDate.slice(5)];
  const rangeQueries =
    start <= end
      ? [`start_date=${start}&end_date=${end}`]
      : [`start_date=${start}&end_date=12-31`, `start_date=01-01&end_date=${end}`];
  const url = `${NORMALS_URL}?monitoring_location_id=${gaugeId}&country_code=US&${DISCHARGE_QUERY}&normal_type=DOY&computation_type=percentile`;
  const responses = await Promise.all(rangeQueries.map((query) => httpClient.getJson(`${url}&${query}`)));
  return new Map(responses.flatMap(parseFlowNormals));
}

async function loadGaugeCondition(httpClient, gauge, today) {
  const startDate = addDaysToDate(today, -HISTORY_DAYS);
  const query = `monitoring_location_id=${gauge.id}&${DAILY_DISCHARGE_QUERY}&datetime=${startDate}/${today}&sortby=time&properties=time,value`;
  const readings = await requestItems(httpClient, 'daily', query, parseFlowReadings);
  const hasFlow = readings.some((reading) => reading.flowCfs !== null);
  const normalsByMonthDay = hasFlow
    ? await requestNormals(httpClient, gauge.id, startDate, today)
    : new Map();
  return buildStreamflowCondition({ gauge, readings, normalsByMonthDay, today });
}

/** Returns the first preferred gauge that can be ranked, else the first with a flow, else the first. */
export async function loadStreamflow({ httpClient, fips, today }) {
  const gauges = await findGauges(httpClient, fips, today);
  const unrankedConditions = [];
  for (const gauge of gauges.slice(0, MAX_CANDIDATE_COUNT)) {
    const condition = await loadGaugeCondition(httpClient, gauge, today);
    if (condition.value !== null) return condition;
    unrankedConditions.push(condition);
  }
  return unrankedConditions.find(({ asOf }) => asOf !== null) ?? unrankedConditions[0] ?? NO_GAUGE_CONDITION;
}
