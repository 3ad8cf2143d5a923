import { range } from 'd3-array';
import { addMonthsToMonth, toMonthString, toTime } from '../../../src/utils/dates';
import { buildGrainReportPdf, buildSettlementCell } from '../../../test/fixtures/grainReport';
import { createPublishedReportEndpoints } from '../../../test/fixtures/publishedReport';
import { getSampleNoise } from '../sampleNoise';
import { getSamplePrice, listTradingDates, PUBLICATION_DELAY_MS } from './samplePrices';

const CONTRACT_MONTH_PATTERN = /-(03|05|07|09|12)$/;
const CONTRACT_COUNT = 7;
const QUARTER_CENTS_PER_DOLLAR = 400;

function buildSampleCells(quoteDate) {
  return range(1, 24)
    .map((offset) => addMonthsToMonth(toMonthString(quoteDate), offset))
    .filter((month) => CONTRACT_MONTH_PATTERN.test(month))
    .slice(0, CONTRACT_COUNT)
    .map((month, index) => {
      const carry = index * 0.08 - (month.endsWith('09') ? 0.11 : 0);
      const price = getSamplePrice('corn', 4.5, quoteDate) + carry + 0.006 * getSampleNoise(month, quoteDate);
      return buildSettlementCell(
        month,
        Math.round(price * QUARTER_CENTS_PER_DOLLAR) / QUARTER_CENTS_PER_DOLLAR,
      );
    });
}

export const CORN_ENDPOINTS = createPublishedReportEndpoints({
  source: 'corn',
  reportIds: [2771, 2850],
  getRelease(_reportId, now) {
    const [endDate] = listTradingDates(now, 1);
    return { endDate, publishedAt: toTime(endDate) + PUBLICATION_DELAY_MS };
  },
  buildPdf(_reportId, now) {
    const [quoteDate] = listTradingDates(now, 1);
    return buildGrainReportPdf({ quoteDate, cornCells: buildSampleCells(quoteDate) });
  },
});
