import { DAY_MS } from '../../../src/constants/durations';
import { calculateCutoutSpread, getLatestPrice } from '../../../src/domain/signals/priceSeries';
import { parseCutout, parseFedCash } from '../../../src/services/market/datamart/datamartParsers';
import { ParseError } from '../../../src/services/sourceErrors';
import { buildCutoutRow, buildDatamartResponse, buildFedCashRows } from '../../fixtures/datamartReports';
import { createSignalHarness } from './signalHarness';

const WEEK = { weekEnding: '2026-10-18', liveAvg: 238.6, dressedAvg: 372.15 };
const DAY = { date: '2026-10-21', choice: 371.12, select: 355.34 };

const buildFedCashResponse = (...weeks) => buildDatamartResponse(weeks.flatMap(buildFedCashRows));
const buildCutoutResponse = (...days) => buildDatamartResponse(days.map(buildCutoutRow));

describe('parseFedCash', () => {
  test('reads the steer totals and sums their head counts', () => {
    expect(parseFedCash(buildFedCashResponse(WEEK))).toEqual([{ ...WEEK, head: 27_561 }]);
  });

  test('reads no trade as null, not zero', () => {
    const weeks = parseFedCash(buildFedCashResponse({ ...WEEK, dressedAvg: null }));
    expect(weeks).toEqual([{ ...WEEK, dressedAvg: null, head: 19_561 }]);
  });

  test('reads "No Results Found" as no weeks', () => {
    expect(parseFedCash('No Results Found. ')).toEqual([]);
  });

  test.each([
    ['an error string', 'Invalid date range, should not exceed 180 days.'],
    ['null', null],
    ['rows of another report', buildCutoutResponse(DAY)],
  ])('rejects %s', (_name, response) => {
    expect(() => parseFedCash(response)).toThrow(ParseError);
  });
});

describe('parseCutout', () => {
  test('sorts days in ascending order', () => {
    const earlierDay = { ...DAY, date: '2025-12-31' };
    expect(parseCutout(buildCutoutResponse(DAY, earlierDay))).toEqual([earlierDay, DAY]);
  });

  test('leaves out a day with no trade', () => {
    expect(parseCutout(buildCutoutResponse({ ...DAY, choice: null, select: null }))).toEqual([]);
  });

  test.each([
    ['an invalid date', { report_date: '13/45/2026' }],
    ['a price that is not a number', { choice_600_900_current: 'pending' }],
    ['a missing price field', { choice_600_900_current: undefined }],
  ])('rejects %s', (_name, fields) => {
    const response = buildDatamartResponse([{ ...buildCutoutRow(DAY), ...fields }]);
    expect(() => parseCutout(response)).toThrow(ParseError);
  });
});

describe('the Datamart resources', () => {
  test.each([
    ['fedCash', 0, 2],
    ['fedCash', 21, 5],
    ['fedCash', 200, 8],
    ['cutout', 7, 8],
  ])('%s, after %i days, requests %i reports', async (name, dayCount, reportCount) => {
    const { refreshData, clock, listRequestUrls } = createSignalHarness(name);
    await refreshData();
    clock.advanceTime(dayCount * DAY_MS);
    await refreshData();
    expect(listRequestUrls(/lastReports/).at(-1)).toMatch(new RegExp(`=${reportCount}$`));
  });

  test('a correction replaces its week and keeps the others', async () => {
    const { refreshData, setResponse } = createSignalHarness('fedCash');
    const { weeks } = await refreshData();
    setResponse(/2477/, buildFedCashResponse(WEEK));
    expect((await refreshData()).weeks).toEqual([...weeks.slice(0, -1), { ...WEEK, head: 27_561 }]);
  });

  test('the cutout keeps at most 260 days', async () => {
    const { refreshData, clock } = createSignalHarness('cutout');
    await refreshData();
    clock.advanceTime(30 * DAY_MS);
    expect((await refreshData()).days).toHaveLength(260);
  });

  test('an error string leaves the stored days unchanged', async () => {
    const { refreshData, setResponse, readStoredData } = createSignalHarness('cutout');
    const data = await refreshData();
    setResponse(/2453/, '"Internal error"');
    await expect(refreshData()).rejects.toThrow(ParseError);
    expect(await readStoredData()).toEqual(data);
  });
});

test('getLatestPrice skips dates with no trade', () => {
  const days = [
    { date: '2026-10-16', choice: 370 },
    { date: '2026-10-19', choice: null },
    { date: '2026-10-20', choice: 371.12 },
    { date: '2026-10-21', choice: null },
  ];
  expect(getLatestPrice(days, 'date', 'choice')).toEqual({
    date: '2026-10-20',
    price: 371.12,
    change: 1.12,
    changeSince: '2026-10-16',
  });
});

test('the cutout spread is null when one grade did not trade', () => {
  expect(calculateCutoutSpread({ ...DAY, select: null })).toBeNull();
});
