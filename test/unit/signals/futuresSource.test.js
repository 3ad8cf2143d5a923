import { DAY_MS, HOUR_MS } from '../../../src/constants/durations';
import { parseCornReport } from '../../../src/services/market/futures/cornParser';
import { ParseError } from '../../../src/services/sourceErrors';
import { HttpReply } from '../../fakes/fakeNetwork';
import { buildGrainReportPdf } from '../../fixtures/grainReport';
import { buildLrpArchive, buildLrpRateText } from '../../fixtures/lrpFiles';
import { writePdf } from '../../fixtures/pdfWriter';
import { createSignalHarness } from './signalHarness';

const NO_CATTLE_ARCHIVE = buildLrpArchive(buildLrpRateText({ quoteDate: '2026-10-21', rows: [] }));

describe('the cattle futures resource', () => {
  test('downloads an archive once', async () => {
    const { refreshData, listRequestUrls } = createSignalHarness('cattleFutures');
    await refreshData();
    await refreshData();
    expect(listRequestUrls(/\.zip$/)).toEqual([
      'https://pubfs-rma.fpac.usda.gov/pub/References/adm_livestock/2027/2027_ADMLivestockLrp_Daily_20261021.zip',
    ]);
  });

  test("measures the next day's change from the stored day", async () => {
    const { refreshData, clock } = createSignalHarness('cattleFutures');
    await refreshData();
    clock.advanceTime(DAY_MS);
    expect((await refreshData()).quotes[0]).toMatchObject({
      quoteTime: '2026-10-22',
      changeSince: '2026-10-21',
    });
  });

  test('keeps the stored quotes on a day without cattle rows', async () => {
    const { refreshData, clock, setResponse } = createSignalHarness('cattleFutures');
    const { quotes } = await refreshData();
    clock.advanceTime(DAY_MS);
    setResponse(/20261022\.zip/, NO_CATTLE_ARCHIVE);
    expect((await refreshData()).quotes).toEqual(quotes);
  });

  test('reads the archive before when the first refresh finds no cattle rows', async () => {
    const { refreshData, setResponse } = createSignalHarness('cattleFutures');
    setResponse(/20261021\.zip/, NO_CATTLE_ARCHIVE);
    expect((await refreshData()).quotes[0].quoteTime).toBe('2026-10-20');
  });

  test('reads the archive before when older quotes are stored', async () => {
    const { refreshData, clock, setResponse } = createSignalHarness('cattleFutures');
    await refreshData();
    clock.advanceTime(7 * DAY_MS);
    setResponse(/20261028\.zip/, NO_CATTLE_ARCHIVE);
    expect((await refreshData()).quotes[0].quoteTime).toBe('2026-10-27');
  });

  test('stops after three archives without cattle rows', async () => {
    const { refreshData, setResponse, listRequestUrls } = createSignalHarness('cattleFutures');
    setResponse(/\.zip/, NO_CATTLE_ARCHIVE);
    await refreshData();
    expect(listRequestUrls(/\.zip$/)).toHaveLength(3);
  });

  test("uses the previous year's directory in July until the new one exists", async () => {
    const { refreshData, setResponse } = createSignalHarness('cattleFutures', {
      now: '2026-07-01T09:00:00-06:00',
    });
    setResponse(/adm_livestock\/2027\/$/, new HttpReply(404));
    expect((await refreshData()).quotes[0].quoteTime).toBe('2026-06-30');
  });

  test('a corrupt archive leaves the stored data unchanged', async () => {
    const { refreshData, clock, setResponse, readStoredData } = createSignalHarness('cattleFutures');
    const data = await refreshData();
    clock.advanceTime(DAY_MS);
    setResponse(/\.zip/, NO_CATTLE_ARCHIVE.subarray(0, 200));
    await expect(refreshData()).rejects.toThrow(ParseError);
    expect(await readStoredData()).toEqual(data);
  });
});

describe('parseCornReport', () => {
  const buildPdf = (cornCells) =>
    buildGrainReportPdf({ quoteDate: '2026-10-23', reportDate: '2026-10-26', cornCells });

  test('converts cents to dollars, and dates the quotes by the settlement heading', () => {
    expect(parseCornReport(buildPdf(['455.00 (Dec 26)', '468.75 (Mar 27)']))).toEqual({
      reportDate: '2026-10-26',
      quoteDate: '2026-10-23',
      quotes: [
        { commodity: 'ZC', contractMonth: '2026-12', last: 4.55 },
        { commodity: 'ZC', contractMonth: '2027-03', last: 4.6875 },
      ],
    });
  });

  test.each([
    ['an unreadable cell', buildPdf(['455.00 (Dec 26)', '468.75 (Mrz 27)'])],
    ['a zero price', buildPdf(['0.00 (Dec 26)'])],
    ['an empty corn row', buildPdf([])],
    ['another report', writePdf([[['Montana Weekly Livestock Auction Summary']]])],
  ])('rejects %s', (_name, pdf) => {
    expect(() => parseCornReport(pdf)).toThrow(ParseError);
  });
});

describe('the corn resource', () => {
  test('skips the download of an unchanged report', async () => {
    const { refreshData, clock, listRequestUrls } = createSignalHarness('corn');
    await refreshData();
    clock.advanceTime(HOUR_MS);
    await refreshData();
    expect(listRequestUrls(/\.pdf$/)).toEqual(['https://www.ams.usda.gov/mnreports/ams_2771.pdf']);
  });

  test.each([
    ['refused', new HttpReply(403)],
    ['malformed', '<html></html>'],
  ])("reads Iowa's report when Montana's is %s", async (_name, response) => {
    const { refreshData, setResponse } = createSignalHarness('corn');
    setResponse(/ams_2771\.pdf/, response);
    expect((await refreshData()).quotes).toHaveLength(7);
  });
});
