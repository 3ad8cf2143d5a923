import { DAY_MS } from '../../../src/constants/durations';
import { addMonthsToMonth, countDaysBetween, toDateString, toMonthString } from '../../../src/utils/dates';
import { buildCurrentCsv, buildHistoryCsv, buildShareValues } from '../../../test/fixtures/priceSpreadFiles';
import { getSampleNoise } from '../sampleNoise';

const PUBLICATION_DELAY_MS = 14 * DAY_MS;

/** `monthCount` values that end `lagMonthCount` months before the newest: a low five years ago, then a rise. */
export function listSampleShareValues(now, monthCount, lagMonthCount = 0) {
  const newestMonth = addMonthsToMonth(toMonthString(toDateString(now - PUBLICATION_DELAY_MS)), -1);
  const values = buildShareValues(addMonthsToMonth(newestMonth, -lagMonthCount), monthCount, (month) => {
    const yearsFromLow = 5 - countDaysBetween(month, newestMonth) / 365;
    const trendPct = yearsFromLow > 0 ? 38 + 3 * yearsFromLow : Math.min(38 - 2 * yearsFromLow, 50);
    return trendPct + 0.9 * Math.sin(Number(month.slice(5)) / 1.9) + 0.6 * getSampleNoise('share', month);
  });
  return values.map(({ month, retailCents, farmCents }) => {
    const scale = 0.97 + 0.02 * getSampleNoise('retail', month);
    return { month, retailCents: retailCents * scale, farmCents: farmCents * scale };
  });
}

export const SHARE_ENDPOINTS = [
  {
    source: 'share',
    pattern: /\/choice-beef-values-and-spreads-and-the-all-fresh-retail-value\.csv$/,
    respond: ({ now }) => buildCurrentCsv(listSampleShareValues(now, 24)),
  },
  {
    source: 'share',
    pattern: /\/historical-monthly-price-spread-data-for-beef-pork-broilers\.csv$/,
    respond: ({ now }) => buildHistoryCsv(listSampleShareValues(now, 120, 10)),
  },
];
