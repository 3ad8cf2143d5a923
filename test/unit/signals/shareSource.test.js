import { DAY_MS } from '../../../src/constants/durations';
import { parsePriceSpreads } from '../../../src/services/market/share/priceSpreadParser';
import { ParseError } from '../../../src/services/sourceErrors';
import { HttpReply } from '../../fakes/fakeNetwork';
import { buildCurrentCsv, buildHistoryCsv, buildShareValues } from '../../fixtures/priceSpreadFiles';
import { createSignalHarness } from './signalHarness';

const CURRENT_FILE = /5020\/choice-beef-values/;
const HISTORY_FILE = /historical-monthly/;
const PRODUCT_PAGE = /data-products/;
const CURRENT_FILE_NAME = 'choice-beef-values-and-spreads-and-the-all-fresh-retail-value.csv';
const SEPTEMBER = { month: '2026-09', retailCents: 1011.3, farmCents: 490.7 };

describe('parsePriceSpreads', () => {
  test.each([
    ['current', buildCurrentCsv],
    ['history', buildHistoryCsv],
  ])('reads the %s file', async (_name, buildCsv) => {
    expect(await parsePriceSpreads(buildCsv([SEPTEMBER]))).toEqual([SEPTEMBER]);
  });

  test.each([
    ['a quarter', '2026,"Quarter 3, July-September",15', '500'],
    ['a month with an empty value', '2026,October,10', ''],
    ['a month with an NA value', '2026,October,10', 'NA'],
  ])('skips %s', async (_name, period, farmValue) => {
    const lines = `${period},Choice beef retail value,990,Cents\n${period},Choice beef net farm value,${farmValue},Cents`;
    expect(await parsePriceSpreads(buildCurrentCsv([SEPTEMBER]) + lines)).toEqual([SEPTEMBER]);
  });

  test.each([
    ['an HTML page', '<html><body>Service notice</body></html>'],
    ['an empty file', ''],
    ['a file without beef values', buildCurrentCsv([])],
    ['a file that ends inside a value', buildCurrentCsv([SEPTEMBER]).replace(/0\.7,.*\r\n$/, '')],
    ['a value that is not a number', buildCurrentCsv([SEPTEMBER]).replace('490.7', '49O.7')],
  ])('rejects %s', async (_name, text) => {
    await expect(parsePriceSpreads(text)).rejects.toThrow(ParseError);
  });
});

describe('the share resource', () => {
  test('prefers the current file where the files overlap', async () => {
    const { setResponse, refreshData } = createSignalHarness('share');
    setResponse(HISTORY_FILE, buildHistoryCsv(buildShareValues('2026-09', 120, () => 40)));
    setResponse(CURRENT_FILE, buildCurrentCsv(buildShareValues('2026-09', 1, () => 50)));
    expect((await refreshData()).months.at(-1)).toMatchObject({ sharePct: 50, avg5yPct: 40 });
  });

  test('downloads the history file only while months are missing', async () => {
    const { refreshData, clock, listRequestUrls } = createSignalHarness('share');
    await refreshData();
    clock.advanceTime(90 * DAY_MS);
    await refreshData();
    expect(listRequestUrls(HISTORY_FILE)).toHaveLength(1);
  });

  test('does not repeat a history download that left a gap', async () => {
    const { setResponse, refreshData, listRequestUrls } = createSignalHarness('share');
    setResponse(HISTORY_FILE, buildHistoryCsv(buildShareValues('2022-12', 120, () => 40)));
    await refreshData();
    await refreshData();
    expect(listRequestUrls(HISTORY_FILE)).toHaveLength(1);
  });

  test('gives the share without an index when the history file fails', async () => {
    const { setResponse, refreshData } = createSignalHarness('share');
    setResponse(HISTORY_FILE, new HttpReply(503));
    expect((await refreshData()).months.at(-1)).toMatchObject({ month: '2026-09', index: null });
  });

  test('requests a failed history file again on the next refresh', async () => {
    const { setResponse, refreshData, listRequestUrls } = createSignalHarness('share');
    setResponse(HISTORY_FILE, new HttpReply(503));
    await refreshData();
    await refreshData();
    expect(listRequestUrls(HISTORY_FILE)).toHaveLength(2);
  });

  test('follows the product page to a file that moved', async () => {
    const { setResponse, refreshData } = createSignalHarness('share');
    setResponse(CURRENT_FILE, new HttpReply(404));
    setResponse(PRODUCT_PAGE, `<a href="/media/7001/${CURRENT_FILE_NAME}?v=4">CSV</a>`);
    setResponse(/media\/7001/, buildCurrentCsv([SEPTEMBER]));
    expect((await refreshData()).months.at(-1)).toMatchObject(SEPTEMBER);
  });

  test('does not follow a link to another host', async () => {
    const { setResponse, refreshData } = createSignalHarness('share');
    setResponse(CURRENT_FILE, new HttpReply(404));
    setResponse(PRODUCT_PAGE, `<a href="https://files.example/${CURRENT_FILE_NAME}">CSV</a>`);
    await expect(refreshData()).rejects.toThrow(/does not link/);
  });
});
