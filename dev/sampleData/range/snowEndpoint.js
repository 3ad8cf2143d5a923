import { scaleLinear } from 'd3-scale';
import { DAY_MS } from '../../../src/constants/durations';
import { SNOW_STATIONS } from '../../../src/constants/snowStations';
import { getWaterYear } from '../../../src/domain/range/waterYear';
import { toDateString } from '../../../src/utils/dates';
import { buildSnowResponse } from '../../../test/fixtures/rangeResponses';
import { getSmoothNoise, getWetness, listSampleDays } from './sampleClimate';

/** The share of the peak snowpack by day of the water year. */
const getPeakShare = scaleLinear(
  [8, 35, 90, 150, 195, 215, 250, 265],
  [0, 0.08, 0.42, 0.78, 1, 0.93, 0.15, 0],
).clamp(true);

const roundToTenth = (value) => Math.round(value * 10) / 10;

function buildSampleValue(station, { date, dayNumber }, hasMedian) {
  const waterYear = getWaterYear(date);
  const dayIndex = dayNumber - Date.UTC(waterYear - 1, 9, 1) / DAY_MS;
  const normalIn = (getPeakShare(dayIndex) * (station.elevationFt - 2500)) / 270;
  const factor =
    normalIn &&
    1 + 0.4 * getWetness(station.county, waterYear) + 0.07 * getSmoothNoise(station.triplet, dayNumber / 9);
  return {
    date,
    value: roundToTenth(normalIn * factor),
    ...(hasMedian && { median: roundToTenth(normalIn) }),
  };
}

export const SNOW_ENDPOINT = {
  source: 'snowpack',
  pattern: /^https:\/\/wcc\.sc\.egov\.usda\.gov\/awdbRestApi\/services\/v1\/data\?/,
  respond({ url: { searchParams }, now }) {
    const station = SNOW_STATIONS.find(({ triplet }) => triplet === searchParams.get('stationTriplets'));
    const today = toDateString(now);
    const values = listSampleDays(searchParams.get('beginDate'), searchParams.get('endDate'))
      .filter(({ date }) => date < today)
      .map((day) => buildSampleValue(station, day, searchParams.has('centralTendencyType')));
    return buildSnowResponse(station.triplet, values);
  },
};
