import { range } from 'd3-array';
import { EMPTY_FUTURES, findWeekEarlierQuote, mergeFuturesReport } from '../../../src/domain/signals/futures';
import { addDaysToDate } from '../../../src/utils/dates';

function buildReport(quoteDate, last, overrides) {
  return { quoteDate, quotes: [{ commodity: 'LE', contractMonth: '2027-03', last, ...overrides }] };
}

const mergeReports = (...reports) => reports.reduce(mergeFuturesReport, EMPTY_FUTURES);

describe('mergeFuturesReport', () => {
  test('gives no change without an earlier value', () => {
    expect(mergeReports(buildReport('2026-10-20', 230)).quotes).toMatchObject([
      { last: 230, quoteTime: '2026-10-20', change: null, changeSince: null },
    ]);
  });

  test('computes the change against the previous stored value, however old', () => {
    const { quotes } = mergeReports(buildReport('2026-08-03', 230), buildReport('2026-10-21', 228.9));
    expect(quotes).toMatchObject([{ change: -1.1, changeSince: '2026-08-03' }]);
  });

  test('does not compare different months', () => {
    const aprilReport = buildReport('2026-10-21', 231, { contractMonth: '2027-04' });
    expect(mergeReports(buildReport('2026-10-20', 230), aprilReport).quotes).toMatchObject([
      { change: null },
    ]);
  });

  test('replaces a corrected date and keeps its change against the day before', () => {
    const reports = [
      buildReport('2026-10-20', 230),
      buildReport('2026-10-21', 239),
      buildReport('2026-10-21', 231),
    ];
    expect(mergeReports(...reports).quotes).toMatchObject([
      { last: 231, change: 1, changeSince: '2026-10-20' },
    ]);
  });

  test('keeps the newer quotes when an older report arrives', () => {
    const { quotes } = mergeReports(buildReport('2026-10-21', 231), buildReport('2026-10-20', 230));
    expect(quotes).toMatchObject([{ last: 231, quoteTime: '2026-10-21' }]);
  });

  test('keeps the quotes of a commodity that the report lacks', () => {
    const { quotes } = mergeReports(
      buildReport('2026-10-20', 230),
      buildReport('2026-10-21', 350, { commodity: 'GF' }),
    );
    expect(quotes.map(({ commodity, quoteTime }) => [commodity, quoteTime])).toEqual([
      ['LE', '2026-10-20'],
      ['GF', '2026-10-21'],
    ]);
  });

  test('uses the earlier of two end dates in one month', () => {
    const quotes = [
      { commodity: 'LE', contractMonth: '2027-03', endDate: '2027-03-31', last: 233 },
      { commodity: 'LE', contractMonth: '2027-03', endDate: '2027-03-03', last: 231 },
    ];
    expect(mergeReports({ quoteDate: '2026-10-21', quotes }).quotes).toMatchObject([{ last: 231 }]);
  });

  test('keeps 16 quote dates of history', () => {
    const reports = range(40).map((offset) => buildReport(addDaysToDate('2026-09-01', offset), 230));
    expect(mergeReports(...reports).history).toHaveLength(16);
  });
});

describe('findWeekEarlierQuote', () => {
  function findForDates(dates) {
    const { quotes, history } = mergeReports(
      ...[...dates, '2026-10-21'].map((date) => buildReport(date, 230)),
    );
    return findWeekEarlierQuote(history, quotes[0]);
  }

  test('selects the date nearest to seven days earlier', () => {
    expect(findForDates(['2026-10-12', '2026-10-15', '2026-10-20']).quoteTime).toBe('2026-10-15');
  });

  test('returns null without a date from four to ten days earlier', () => {
    expect(findForDates(['2026-10-10', '2026-10-18'])).toBeNull();
  });
});
