import { range } from 'd3-array';
import * as fc from 'fast-check';
import { groupRangesByWeightClass } from '../../../src/domain/forecast/forecastIssue';
import { createSources } from '../../../src/services/createServices';
import { MAX_FEED_BYTES, parseForecastFeed } from '../../../src/services/forecast/parseForecastFeed';
import { ParseError } from '../../../src/services/sourceErrors';
import { addDaysToDate } from '../../../src/utils/dates';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { buildForecastIssue } from '../../fixtures/forecastIssue';

const ISSUE = buildForecastIssue();
const [RANGE] = ISSUE.ranges;
const [TABLE] = ISSUE.dataTables;

async function parseIssue(overrides) {
  return (await parseForecastFeed([buildForecastIssue(overrides)])).issues[0];
}

describe('parseForecastFeed', () => {
  test.each([
    ['an array', [ISSUE]],
    ['an object with issues', { issues: [ISSUE] }],
    ['one issue', ISSUE],
  ])('reads %s', async (_description, feed) => {
    expect(await parseForecastFeed(feed)).toEqual({ issues: [{ ...ISSUE, omittedTableCount: 0 }] });
  });

  test('reads an empty feed', async () => {
    expect(await parseForecastFeed([])).toEqual({ issues: [] });
  });

  test('keeps the newest 52 issues, newest first', async () => {
    const weeks = range(60).map((index) => addDaysToDate('2025-01-06', 7 * index));
    const { issues } = await parseForecastFeed(weeks.map((weekOf) => ({ ...ISSUE, id: weekOf, weekOf })));
    expect(issues.map((issue) => issue.weekOf)).toEqual(weeks.slice(8).reverse());
  });

  test('drops unknown fields', async () => {
    expect(await parseIssue({ author: 'x' })).not.toHaveProperty('author');
  });

  test.each([
    [{ id: undefined }, 'id is a required field'],
    [{ weekOf: '2026-02-30' }, 'weekOf must be a yyyy-MM-dd date'],
    [{ summary: ' ' }, 'summary must match'],
    [{ ranges: undefined }, 'ranges is a required field'],
    [{ ranges: [{ ...RANGE, low: '420' }] }, 'ranges[0].low must be of type number'],
    [{ ranges: [{ ...RANGE, low: 0 }] }, 'ranges[0].low must be a positive number'],
    [{ ranges: [{ ...RANGE, high: 400 }] }, 'ranges[0].high must be greater than or equal to 420'],
    [{ ranges: [RANGE, RANGE] }, 'ranges must not repeat'],
    [{ changes: [{ label: 'Corn', value: null, unit: '$/bu' }] }, 'changes[0].value is a required field'],
  ])('rejects an issue with %j', async (overrides, expectedMessage) => {
    await expect(parseIssue(overrides)).rejects.toThrow(`Forecast issue at index 0: ${expectedMessage}`);
  });

  test('rejects a repeated id', async () => {
    await expect(parseForecastFeed([ISSUE, ISSUE])).rejects.toThrow('"2026-43" occurs twice');
  });

  test('reads an issue without dataTables', async () => {
    expect(await parseIssue({ dataTables: undefined })).toMatchObject({
      dataTables: [],
      omittedTableCount: 0,
    });
  });

  test.each([
    ['a short row', { ...TABLE, rows: [['Oct 12']] }],
    ['an object in a cell', { ...TABLE, rows: [['Oct 12', {}]] }],
    ['another shape', { receipts: 11250 }],
  ])('omits and counts a table with %s', async (_description, table) => {
    expect(await parseIssue({ dataTables: [table, TABLE] })).toMatchObject({
      dataTables: [TABLE],
      omittedTableCount: 1,
    });
  });

  test('fails only with ParseError, whatever JSON a field holds', async () => {
    const fieldNames = fc.constantFrom(...Object.keys(ISSUE));
    const property = fc.asyncProperty(fieldNames, fc.jsonValue(), (name, value) =>
      parseIssue({ [name]: value }).then(Boolean, (error) => error instanceof ParseError),
    );
    await expect(fc.assert(property, { seed: 1, numRuns: 300 })).resolves.toBeUndefined();
  });
});

describe('forecast source', () => {
  test('loads the feed at the configured address', async () => {
    const { issues } = await createSources(createFakePlatform()).forecastSource.feedResource.load();
    expect(issues[0].weekOf).toBe('2026-10-19');
  });

  test('has no resource without an address', () => {
    const { forecastSource } = createSources(createFakePlatform({ config: { forecastUrl: null } }));
    expect(forecastSource.listResources()).toEqual([]);
  });

  test('refuses a feed over the size limit', async () => {
    const platform = createFakePlatform();
    platform.network.addEndpoint({ pattern: /forecast/, respond: () => `[${' '.repeat(MAX_FEED_BYTES)}]` });
    await expect(createSources(platform).forecastSource.feedResource.load()).rejects.toThrow(ParseError);
  });
});

test('groupRangesByWeightClass keeps the order of the feed', () => {
  expect(groupRangesByWeightClass(ISSUE.ranges)).toEqual([
    { weightClass: '500–599 lb', ranges: [ISSUE.ranges[0], ISSUE.ranges[2]] },
    { weightClass: '600–699 lb', ranges: [ISSUE.ranges[1]] },
  ]);
});
