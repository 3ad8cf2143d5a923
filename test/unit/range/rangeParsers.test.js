import { parseDroughtWeeks } from '../../../src/services/range/droughtLoader';
import { parseForageCondition } from '../../../src/services/range/forageLoader';
import { parsePrecipitation } from '../../../src/services/range/precipitationLoader';
import { parseSnowStations } from '../../../src/services/range/snowpackParser';
import {
  parseFlowNormals,
  parseFlowReadings,
  parseGauges,
} from '../../../src/services/range/streamflowParsers';
import { ParseError } from '../../../src/services/sourceErrors';
import {
  buildDroughtResponse,
  buildFlowNormalsResponse,
  buildFlowResponse,
  buildPrecipitationResponse,
  buildSnowResponse,
} from '../../fixtures/rangeResponses';

const PARSERS = {
  parseDroughtWeeks,
  parseFlowNormals,
  parseFlowReadings,
  parseForageCondition,
  parseGauges,
  parsePrecipitation,
  parseSnowStations,
};

describe.each(Object.entries(PARSERS))('%s', (_name, parseResponse) => {
  test.each([[null], [{ error: { code: 'OVER_RATE_LIMIT' } }], [[null]]])('rejects %j', (response) => {
    expect(() => parseResponse(response)).toThrow(ParseError);
  });
});

test('a snow reading without a value is null', () => {
  const [station] = parseSnowStations(buildSnowResponse('1:MT:SNTL', [{ date: '2026-11-12', median: 0 }]));
  expect(station.readings).toEqual([{ date: '2026-11-12', valueIn: null, normalIn: 0 }]);
});

test('snow depth is not read as water equivalent', () => {
  const response = buildSnowResponse('1:MT:SNTL', [{ date: '2026-11-12', value: 19 }]);
  response[0].data[0].stationElement.elementCode = 'SNWD';
  expect(parseSnowStations(response)[0].readings).toEqual([]);
});

test('a precipitation month marked missing is left out', () => {
  const response = buildPrecipitationResponse([
    ['2026-10', 0],
    ['2026-11', -99],
  ]);
  expect([...parsePrecipitation(response)]).toEqual([['2026-10', 0]]);
});

test('drought weeks are sorted oldest first', () => {
  const weeks = ['2026-10-13', '2026-10-20'].map((date) => ({ date, areaPcts: [100, 50, 0, 0, 0] }));
  expect(parseDroughtWeeks(buildDroughtResponse('30067', weeks))).toEqual(weeks);
});

test('a drought week with a null area is rejected', () => {
  const response = buildDroughtResponse('30067', [{ date: '2026-10-20', areaPcts: [100, null, 0, 0, 0] }]);
  expect(() => parseDroughtWeeks(response)).toThrow(ParseError);
});

test('a flow under ice is null and a dry creek is zero', () => {
  const response = buildFlowResponse([
    { date: '2027-01-01', flowCfs: null },
    { date: '2027-01-02', flowCfs: 0 },
  ]);
  expect(parseFlowReadings(response).map((reading) => reading.flowCfs)).toEqual([null, 0]);
});

describe('flow normals', () => {
  const days = [{ monthDay: '11-23', yearCount: 5, flowsCfs: [null, null, 1, 2, 3, null, null] }];

  test('"nan" percentiles are left out', () => {
    const [[, normal]] = parseFlowNormals(buildFlowNormalsResponse(days));
    expect(normal.thresholds.map((threshold) => threshold.percentile)).toEqual([25, 50, 75]);
  });

  test('the series of daily maximums is ignored', () => {
    expect(parseFlowNormals(buildFlowNormalsResponse(days, '00001'))).toEqual([]);
  });
});
