import { HOUR_MS } from '../../../src/constants/durations';
import { getReportLink } from '../../../src/domain/auctions/reportStatus';
import { mergeSale } from '../../../src/domain/auctions/sales';
import { toTime } from '../../../src/utils/dates';
import { buildSale } from '../../fixtures/auctionSales';

describe('mergeSale', () => {
  const mergeDates = (storedDate, newDate, today) =>
    mergeSale([buildSale(storedDate)], buildSale(newDate), today).map(({ saleDate }) => saleDate);

  test('drops a sale older than two years', () => {
    expect(mergeDates('2024-09-25', '2026-10-21', '2026-10-22')).toEqual(['2026-10-21']);
  });

  test('keeps the history when the clock is years ahead', () => {
    expect(mergeDates('2026-10-14', '2026-10-21', '2036-10-22')).toContain('2026-10-14');
  });

  test('keeps the history when a report is dated years ahead', () => {
    expect(mergeDates('2026-10-14', '2036-10-21', '2026-10-22')).toContain('2026-10-14');
  });
});

describe('getReportLink', () => {
  const PUBLIC_URL = 'https://www.ams.usda.gov/mnreports/ams_1774.pdf';
  const PERMANENT_URL = 'https://mymarketnews.ams.usda.gov/filerepo/1774.pdf';
  const ARCHIVE_LINK = { url: 'https://mymarketnews.ams.usda.gov/viewReport/1774', isArchivePage: true };
  const sale = { ...buildSale('2026-10-21'), reportUrl: PUBLIC_URL };

  function getLink({
    latestDate = sale.saleDate,
    checkDate = '2026-10-22',
    today = checkDate,
    archivedSales = [],
  }) {
    const reportStates = { 1774: { saleDate: latestDate, checkedAt: toTime(checkDate) } };
    return getReportLink(sale, { reportStates, archivedSales, currentTime: toTime(today) + HOUR_MS });
  }

  test('prefers the permanent address', () => {
    expect(getLink({ archivedSales: [{ id: sale.id, reportUrl: PERMANENT_URL }] }).url).toBe(PERMANENT_URL);
  });

  test('uses the public address until the next sale day', () => {
    expect(getLink({ today: '2026-10-27' }).url).toBe(PUBLIC_URL);
  });

  test('uses the public address of a seasonal report that was just confirmed', () => {
    expect(getLink({ checkDate: '2027-03-01' }).url).toBe(PUBLIC_URL);
  });

  test('uses the archive page once a later sale has the public address', () => {
    expect(getLink({ latestDate: '2026-10-28' })).toEqual(ARCHIVE_LINK);
  });

  test('uses the archive page when a sale day has passed since the last check', () => {
    expect(getLink({ today: '2026-10-29' })).toEqual(ARCHIVE_LINK);
  });
});
