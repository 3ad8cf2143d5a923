import { max } from 'd3-array';
import { buildDroughtCondition } from '../../src/domain/range/drought';
import {
  buildSnowpackCondition,
  calculateDailyMedians,
  createSeason,
  mergeReadings,
} from '../../src/domain/range/snowpack';
import { getWaterYear } from '../../src/domain/range/waterYear';
import { parseDroughtWeeks } from '../../src/services/range/droughtLoader';
import { parseForageCondition } from '../../src/services/range/forageLoader';
import { parsePrecipitation } from '../../src/services/range/precipitationLoader';
import { parseSnowStations } from '../../src/services/range/snowpackParser';
import { parseFlowNormals, parseFlowReadings, parseGauges } from '../../src/services/range/streamflowParsers';
import { ParseError, parseJson } from '../../src/services/sourceErrors';

/** Treats the stations of `response` as one county, in the water year of the last reading. */
function parseSnowpack(response) {
  const stations = parseSnowStations(response);
  const lastDate = max(
    stations.flatMap((station) => station.readings),
    (reading) => (reading.valueIn === null ? null : reading.date),
  );
  if (!lastDate) throw new ParseError('AWDB response has no WTEQ value');

  const waterYear = getWaterYear(lastDate);
  const seasons = stations.map(({ triplet, readings }) => ({
    ...mergeReadings(createSeason(triplet), readings, waterYear),
    mediansIn: calculateDailyMedians(readings, waterYear),
  }));
  const { asOf, baseline, valueIn, medianIn, value } = buildSnowpackCondition(seasons, waterYear);
  return { asOf, baseline, valueIn, medianIn, percentOfMedian: value };
}

function parseForage(response) {
  const { asOf, poundsPerAcre, value } = parseForageCondition(response, Infinity);
  return { asOf, poundsPerAcre, score: value };
}

const fromJson = (parseResponse) => (bytes) => parseResponse(parseJson(bytes.toString()));

export const RANGE_PARSERS = {
  snowpack: fromJson(parseSnowpack),
  forage: fromJson(parseForage),
  precipitation: fromJson((response) => Object.fromEntries(parsePrecipitation(response))),
  drought: fromJson((response) => buildDroughtCondition(parseDroughtWeeks(response))),
  'stream-gauges': fromJson(parseGauges),
  'stream-flows': fromJson(parseFlowReadings),
  'stream-normals': fromJson(parseFlowNormals),
};
