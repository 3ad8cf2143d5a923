import { formatQuoteSource } from '../../../src/domain/signals/commodities';
import {
  getSlaughterWindow,
  listPlacementMonths,
  selectWindowQuote,
} from '../../../src/domain/signals/slaughterWindow';

const TODAY = '2026-10-22';
const FALL_WINDOW = { placementMonth: '2026-10', finishMonth: '2027-03' };

function selectFromMonths(commodity, months, slaughterWindow = FALL_WINDOW) {
  const quotes = months.map((contractMonth) => ({ commodity, contractMonth }));
  return selectWindowQuote(quotes, commodity, slaughterWindow);
}

describe('getSlaughterWindow', () => {
  test('defaults to October of the current year, which finishes in March after 150 days', () => {
    expect(getSlaughterWindow({ placementMonth: null, daysOnFeed: 150 }, TODAY)).toEqual(FALL_WINDOW);
  });

  test.each([
    [16, '2026-10'],
    [17, '2026-11'],
  ])('counts %i days from the 15th into %s', (daysOnFeed, finishMonth) => {
    expect(getSlaughterWindow({ placementMonth: '2026-10', daysOnFeed }, TODAY).finishMonth).toBe(
      finishMonth,
    );
  });

  test('accepts every month that the picker lists', () => {
    const months = listPlacementMonths(TODAY);
    const windows = months.map((placementMonth) =>
      getSlaughterWindow({ placementMonth, daysOnFeed: 150 }, TODAY),
    );
    expect(windows.map((window) => window.placementMonth)).toEqual(months);
  });

  test('replaces a placement month of an earlier season with the default', () => {
    expect(getSlaughterWindow({ placementMonth: '2025-11', daysOnFeed: 150 }, TODAY)).toEqual(FALL_WINDOW);
  });
});

describe('selectWindowQuote', () => {
  test.each([
    ['Live Cattle in the finish month', 'LE', ['2027-02', '2027-03', '2027-04'], '2027-03'],
    ['Live Cattle after an absent finish month', 'LE', ['2027-02', '2027-05'], '2027-05'],
    ['Feeder Cattle nearest the placement month', 'GF', ['2026-09', '2027-01'], '2026-09'],
    ['the later Feeder Cattle month on a tie', 'GF', ['2026-09', '2026-11'], '2026-11'],
    ['the first Corn month from the placement month on', 'ZC', ['2026-09', '2026-12', '2027-03'], '2026-12'],
  ])('selects %s', (_name, commodity, months, contractMonth) => {
    expect(selectFromMonths(commodity, months)).toMatchObject({
      quote: { contractMonth },
      isBeyondLastRow: false,
    });
  });

  test('falls back to the farthest row when none reaches the finish month', () => {
    expect(selectFromMonths('LE', ['2026-12', '2027-01'])).toMatchObject({
      quote: { contractMonth: '2027-01' },
      targetMonth: '2027-03',
      isBeyondLastRow: true,
    });
  });

  test('returns null when only another commodity has quotes', () => {
    expect(selectWindowQuote([{ commodity: 'GF', contractMonth: '2027-03' }], 'LE', FALL_WINDOW)).toBeNull();
  });
});

test.each([
  ['LE', 'USDA expected price, Mar 2027'],
  ['GF', 'USDA expected price, Mar 2027'],
  ['ZC', 'CBOT futures, Mar 2027'],
])('the source of a %s quote reads "%s"', (commodity, expectedLabel) => {
  expect(formatQuoteSource({ commodity, contractMonth: '2027-03' })).toBe(expectedLabel);
});
