import { ParseError } from '../../../src/services/sourceErrors';
import {
  buildFlowNormalsResponse,
  buildFlowResponse,
  buildGaugeResponse,
} from '../../fixtures/rangeResponses';
import { createRangeHarness } from '../../support/rangeHarness';

const RIVER = { id: 'USGS-1', name: 'Big River, MT', drainageAreaSqMi: 900 };
const CREEK = { id: 'USGS-2', name: 'Small Creek MT', drainageAreaSqMi: 40 };
const DEFAULT_RECORD = { date: '2027-03-14', flowCfs: 40, yearCount: 30 };

/** Serves the `gauges` of one county. Each can override DEFAULT_RECORD. */
function createCountyHarness(gauges) {
  const harness = createRangeHarness();
  const records = gauges.map((gauge) => ({ ...DEFAULT_RECORD, ...gauge, gaugeId: gauge.id }));
  const filterRecords = (ids) => records.filter((record) => ids.split(',').includes(record.id));
  const addEndpoint = (pattern, buildResponse) =>
    harness.network.addEndpoint({
      source: 'test',
      pattern,
      respond: ({ url }) => buildResponse(url.searchParams),
    });

  addEndpoint(/\/latest-daily\//, () => buildFlowResponse(records));
  addEndpoint(/\/monitoring-locations\//, (query) => buildGaugeResponse(filterRecords(query.get('id'))));
  addEndpoint(/\/daily\//, (query) => buildFlowResponse(filterRecords(query.get('monitoring_location_id'))));
  addEndpoint(/observationNormals/, (query) => {
    const [{ yearCount }] = filterRecords(query.get('monitoring_location_id'));
    return buildFlowNormalsResponse([
      { monthDay: '03-14', yearCount, flowsCfs: [10, 20, 30, 40, 50, 60, 70] },
    ]);
  });
  return { ...harness, addEndpoint };
}

function loadCounty(gauges) {
  return createCountyHarness(gauges).loadCondition('streamflow');
}

test('ranks and names the gauge with the largest drainage area', async () => {
  expect(await loadCounty([CREEK, RIVER])).toMatchObject({ value: 50, gauge: { name: 'Big River' } });
});

test.each([
  ['is iced', { flowCfs: null }],
  ['is closed for the season', { date: '2026-10-31' }],
  ['has under ten years of record', { yearCount: 9 }],
])('uses the next gauge when the largest %s', async (_reason, changes) => {
  expect((await loadCounty([{ ...RIVER, ...changes }, CREEK])).gauge.name).toBe('Small Creek');
});

test('names the largest gauge when all are iced', async () => {
  const condition = await loadCounty([CREEK, RIVER].map((gauge) => ({ ...gauge, flowCfs: null })));
  expect(condition).toMatchObject({ value: null, asOf: null, gauge: { name: 'Big River' } });
});

test('prefers an unranked flow to an iced gauge', async () => {
  const condition = await loadCounty([
    { ...RIVER, flowCfs: null },
    { ...CREEK, yearCount: 3 },
  ]);
  expect(condition).toMatchObject({ value: null, flowCfs: 40 });
});

test('a county with only discontinued gauges has no gauge', async () => {
  expect((await loadCounty([{ ...RIVER, date: '1982-01-31' }])).gauge).toBeNull();
});

test('follows the next link', async () => {
  const { addEndpoint, loadCondition } = createCountyHarness([RIVER]);
  const nextUrl =
    'https://api.waterdata.usgs.gov/ogcapi/v1/collections/daily/items?monitoring_location_id=USGS-1';
  addEndpoint(/\/daily\/items\?f=json/, () => buildFlowResponse([], nextUrl));
  expect((await loadCondition('streamflow')).flowCfs).toBe(40);
});

test('rejects a next link outside the API', async () => {
  const { addEndpoint, loadCondition } = createCountyHarness([RIVER]);
  addEndpoint(/\/daily\//, () => buildFlowResponse([], 'https://other.example/items'));
  await expect(loadCondition('streamflow')).rejects.toThrow(ParseError);
});

test('has normals on both sides of New Year', async () => {
  const { history } = await createRangeHarness('2027-01-10T12:00:00-07:00').loadCondition('streamflow');
  expect(history.normalLowsCfs).not.toContain(null);
});
