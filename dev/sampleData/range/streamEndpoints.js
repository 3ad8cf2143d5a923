import { getDayOfYear } from 'date-fns/getDayOfYear';
import { getCounty } from '../../../src/domain/range/counties';
import { getWaterYear } from '../../../src/domain/range/waterYear';
import { addDaysToDate, toDateString, toTime } from '../../../src/utils/dates';
import {
  buildFlowNormalsResponse,
  buildFlowResponse,
  buildGaugeResponse,
} from '../../../test/fixtures/rangeResponses';
import { getSampleNoise } from '../sampleNoise';
import { getBellCurve, getSmoothNoise, getWetness, listSampleDays } from './sampleClimate';

/** The 5th to the 95th percentile, as multiples of the median. */
const PERCENTILE_FACTORS = [0.58, 0.67, 0.82, 1, 1.2, 1.42, 1.58];
const ICE_MONTHS = ['12', '01', '02'];
const PARK_COUNTY_FIPS = '30067';

// Each county has a river, a creek and a discontinued gauge. An id is `USGS-<fips><kind>`.
const GAUGE_KINDS = [
  { suffix: 'River', drainageAreaSqMi: 3500 },
  { suffix: 'Creek', drainageAreaSqMi: 180 },
  { suffix: 'Fork', drainageAreaSqMi: 5000, lastDate: '1982-09-30' },
];

function getSampleGauge(id) {
  const fips = id.slice(5, 10);
  const kind = GAUGE_KINDS[Number(id.slice(10))];
  return { ...kind, id, fips, name: `Sample ${kind.suffix} near ${getCounty(fips).name}, MT` };
}

function getMedianFlow(gauge, date) {
  return gauge.drainageAreaSqMi * (0.36 + 3.4 * getBellCurve(getDayOfYear(toTime(date)), 163, 32));
}

const roundFlow = (flowCfs) => Number(flowCfs.toPrecision(3));

/** The gauges of about half of the counties freeze in winter. */
function getSampleFlow(gauge, { date, dayNumber }) {
  const isFreezing = gauge.fips !== PARK_COUNTY_FIPS && getSampleNoise('ice', gauge.fips) > 0;
  if (isFreezing && ICE_MONTHS.includes(date.slice(5, 7))) return null;
  const factor =
    1 + 0.3 * getWetness(gauge.fips, getWaterYear(date)) + 0.14 * getSmoothNoise(gauge.id, dayNumber / 6);
  return roundFlow(getMedianFlow(gauge, date) * factor);
}

const getYesterday = (now) => addDaysToDate(toDateString(now), -1);

function respondWithLatestDates(searchParams, now) {
  const readings = GAUGE_KINDS.map((kind, index) => ({
    gaugeId: `USGS-30${searchParams.get('county_code')}${index}`,
    date: kind.lastDate ?? getYesterday(now),
  }));
  return buildFlowResponse(readings);
}

function respondWithGauges(searchParams) {
  return buildGaugeResponse(searchParams.get('id').split(',').map(getSampleGauge));
}

function respondWithFlows(searchParams, now) {
  const gauge = getSampleGauge(searchParams.get('monitoring_location_id'));
  const days = listSampleDays(searchParams.get('datetime').split('/')[0], getYesterday(now));
  return buildFlowResponse(days.map((day) => ({ date: day.date, flowCfs: getSampleFlow(gauge, day) })));
}

function respondWithNormals(searchParams) {
  const gauge = getSampleGauge(searchParams.get('monitoring_location_id'));
  const days = listSampleDays(
    `2000-${searchParams.get('start_date')}`,
    `2000-${searchParams.get('end_date')}`,
  );
  return buildFlowNormalsResponse(
    days.map(({ date }) => ({
      monthDay: date.slice(5),
      yearCount: 84,
      flowsCfs: PERCENTILE_FACTORS.map((factor) => roundFlow(getMedianFlow(gauge, date) * factor)),
    })),
  );
}

function createEndpoint(path, buildResponse) {
  return {
    source: 'streamflow',
    pattern: new RegExp(`^https://api\\.waterdata\\.usgs\\.gov/.+/${path}\\?`),
    respond: ({ url, now }) => buildResponse(url.searchParams, now),
  };
}

export const STREAM_ENDPOINTS = [
  createEndpoint('latest-daily/items', respondWithLatestDates),
  createEndpoint('monitoring-locations/items', respondWithGauges),
  createEndpoint('daily/items', respondWithFlows),
  createEndpoint('observationNormals', respondWithNormals),
];
