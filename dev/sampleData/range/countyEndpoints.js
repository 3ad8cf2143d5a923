import { range } from 'd3-array';
import { COUNTIES } from '../../../src/constants/counties';
import { getCountyOutline } from '../../../src/domain/range/counties';
import { getWaterYear } from '../../../src/domain/range/waterYear';
import { addDaysToDate, parseUsDate, toDateString, toMonthString } from '../../../src/utils/dates';
import { roundTo } from '../../../src/utils/numbers';
import {
  buildDroughtResponse,
  buildForageResponse,
  buildPrecipitationResponse,
} from '../../../test/fixtures/rangeResponses';
import { getSampleNoise } from '../sampleNoise';
import { getBellCurve, getSmoothNoise, getWetness, listSampleDays } from './sampleClimate';

const MONTHLY_NORMALS_IN = [0.9, 0.8, 1.1, 1.8, 2.8, 3, 1.5, 1.3, 1.5, 1.4, 1, 0.9];
const PRECIPITATION_LAG_DAYS = 9;
const FORAGE_LAG_DAYS = 21;
const DROUGHT_LAG_DAYS = 2;
// January 6, 1970 was a Tuesday, the weekday of each drought map.
const FIRST_TUESDAY_DAY_NUMBER = 5;

function getSampleAreaPcts(fips, { date, dayNumber }) {
  const severity =
    1.4 - 1.2 * getWetness(fips, getWaterYear(date)) + 1.5 * getSmoothNoise(fips, dayNumber / 110);
  return range(5).map((classIndex) => roundTo(Math.min(100, Math.max(0, (severity - classIndex) * 70)), 2));
}

export const DROUGHT_ENDPOINT = {
  source: 'drought',
  pattern: /^https:\/\/usdmdataservices\.unl\.edu\/api\/CountyStatistics\//,
  respond({ url: { searchParams }, now }) {
    const fips = searchParams.get('aoi');
    const lastDate = addDaysToDate(toDateString(now), -DROUGHT_LAG_DAYS);
    const weeks = listSampleDays(parseUsDate(searchParams.get('startdate')), lastDate)
      .filter(({ dayNumber }) => dayNumber % 7 === FIRST_TUESDAY_DAY_NUMBER)
      .map((day) => ({ date: day.date, areaPcts: getSampleAreaPcts(fips, day) }));
    return buildDroughtResponse(fips, weeks);
  },
};

function getSampleMonth(fips, year, monthIndex) {
  const month = `${year}-${String(monthIndex + 1).padStart(2, '0')}`;
  const factor = 1 + 0.35 * getWetness(fips, getWaterYear(month)) + 0.45 * getSampleNoise(fips, month);
  return [month, roundTo(MONTHLY_NORMALS_IN[monthIndex] * factor, 2)];
}

export const PRECIPITATION_ENDPOINT = {
  source: 'precipitation',
  pattern: /^https:\/\/www\.ncei\.noaa\.gov\/.+\/MT-(\d{3})\/pcp\/1\/0\/(\d{4})-(\d{4})\.json$/,
  respond({ match: [, countyCode, startYear, endYear], now }) {
    const unpublishedMonth = toMonthString(addDaysToDate(toDateString(now), -PRECIPITATION_LAG_DAYS));
    const months = range(Number(startYear), Number(endYear) + 1)
      .flatMap((year) => range(12).map((monthIndex) => getSampleMonth(`30${countyCode}`, year, monthIndex)))
      .filter(([month]) => month < unpublishedMonth);
    return buildPrecipitationResponse(months);
  },
};

export const FORAGE_ENDPOINT = {
  source: 'forage',
  pattern: /^https:\/\/us-central1-rap-data-365417\.cloudfunctions\.net\/production16dayV3$/,
  respond({ body, now }) {
    const ringText = String(JSON.parse(body).geometry.coordinates[0]);
    const { fips } = COUNTIES.find((county) => String(getCountyOutline(county.fips)) === ringText);
    const lastDate = addDaysToDate(toDateString(now), -FORAGE_LAG_DAYS);
    return buildForageResponse(range(1986, new Date(now).getFullYear() + 1), (year, periodIndex, date) => {
      const factor = 1 + 0.4 * getWetness(fips, year) + 0.15 * getSampleNoise(fips, date);
      return date > lastDate ? null : roundTo(170 * getBellCurve(periodIndex, 10, 3.4) * factor, 1);
    });
  },
};
