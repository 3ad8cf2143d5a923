import * as fc from 'fast-check';
import { listSampleLrpRows } from '../../../dev/sampleData/signals/lrpEndpoints';
import { parseLrpListing } from '../../../src/services/market/futures/lrpListingParser';
import { parseLrpArchive } from '../../../src/services/market/futures/lrpParser';
import { ParseError } from '../../../src/services/sourceErrors';
import {
  buildLrpArchive,
  buildLrpListing,
  buildLrpRateText,
  FED_STEERS,
  FEEDER_STEERS,
} from '../../fixtures/lrpFiles';

const QUOTE_DATE = '2026-10-21';
const FED_ROW = { ...FED_STEERS, endDate: '2027-01-20', value: 236.671 };
const FED_QUOTE = { commodity: 'LE', contractMonth: '2027-01', endDate: '2027-01-20', last: 236.671 };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const buildRateText = (rows, options) => buildLrpRateText({ quoteDate: QUOTE_DATE, rows, ...options });
const parseRateText = (text) => parseLrpArchive(buildLrpArchive(text));
const FULL_RATE_TEXT = buildRateText(listSampleLrpRows(QUOTE_DATE), { stateCount: 20 });
const FULL_ARCHIVE = buildLrpArchive(FULL_RATE_TEXT);

describe('parseLrpArchive', () => {
  test('reads one quote per commodity and end date', async () => {
    const feederRow = { ...FEEDER_STEERS, endDate: '2027-02-17', value: 349.95 };
    expect(await parseRateText(buildRateText([feederRow, FED_ROW]))).toEqual({
      quoteDate: QUOTE_DATE,
      quotes: [FED_QUOTE, { commodity: 'GF', contractMonth: '2027-02', endDate: '2027-02-17', last: 349.95 }],
    });
  });

  test('ignores other types, and a steer type code under another commodity', async () => {
    const otherRows = [
      { ...FED_ROW, commodityCode: '0801', typeCode: '809', value: 384 },
      { ...FED_ROW, commodityCode: '0815', value: 95 },
    ];
    expect((await parseRateText(buildRateText([...otherRows, FED_ROW]))).quotes).toEqual([FED_QUOTE]);
  });

  test('skips a state that has no value', async () => {
    const text = buildRateText([FED_ROW]).replace('|236.671|', '||');
    expect((await parseRateText(text)).quotes).toEqual([FED_QUOTE]);
  });

  test('reads a last line that has no line break', async () => {
    const text = buildRateText([FED_ROW], { stateCount: 1, levelCount: 1 }).trim();
    expect((await parseRateText(text)).quotes).toEqual([FED_QUOTE]);
  });

  test('reads all 20 quotes across many input chunks', async () => {
    const text = buildRateText(listSampleLrpRows(QUOTE_DATE), { stateCount: 50, levelCount: 12 });
    expect((await parseRateText(text)).quotes).toHaveLength(20);
  });

  test('accepts a day whose rows are not self-consistent when the checksum matches', async () => {
    expect((await parseRateText(FULL_RATE_TEXT.replaceAll('|1.000000|', '|0.999000|'))).quotes).toHaveLength(
      20,
    );
  });

  test.each([
    ['the morning stub', undefined],
    ['a day without cattle rows', buildRateText([{ ...FED_ROW, commodityCode: '0815', typeCode: '997' }])],
  ])('gives no quotes for %s', async (_name, text) => {
    expect(await parseRateText(text)).toEqual({ quoteDate: null, quotes: [] });
  });

  test.each([
    ['a missing column', buildRateText([FED_ROW]).replace('End Date', 'Last Day')],
    ['an invalid end date', buildRateText([FED_ROW]).replaceAll('20270120', '20271320')],
    ['a line without an end', 'x'.repeat(20_000)],
  ])('rejects %s', async (_name, text) => {
    await expect(parseRateText(text)).rejects.toThrow(ParseError);
  });

  test('rejects an archive that is truncated at any length', () => {
    const property = fc.asyncProperty(fc.nat(FULL_ARCHIVE.length - 1), (length) =>
      expect(parseLrpArchive(FULL_ARCHIVE.subarray(0, length))).rejects.toThrow(ParseError),
    );
    return fc.assert(property, PROPERTY_OPTIONS);
  });

  test('either rejects an archive with a flipped bit or reads it unchanged', async () => {
    const expectedReport = await parseLrpArchive(FULL_ARCHIVE);
    const property = fc.asyncProperty(fc.nat(FULL_ARCHIVE.length - 1), fc.nat(7), async (offset, bit) => {
      const archive = FULL_ARCHIVE.slice();
      archive[offset] ^= 1 << bit;
      const result = await parseLrpArchive(archive).catch((error) => error);
      if (!(result instanceof ParseError)) expect(result).toEqual(expectedReport);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('parseLrpListing', () => {
  test('lists full archives newest first, without the morning stub', () => {
    const archives = [{ date: '2026-10-13' }, { date: '2026-10-14' }, { date: '2026-10-15', size: 3747 }];
    expect(parseLrpListing(buildLrpListing(2027, archives))).toEqual([
      '2027_ADMLivestockLrp_Daily_20261014.zip',
      '2027_ADMLivestockLrp_Daily_20261013.zip',
    ]);
  });

  test('rejects another page', () => {
    expect(() => parseLrpListing('<html><h1>Service notice</h1></html>')).toThrow(ParseError);
  });
});
