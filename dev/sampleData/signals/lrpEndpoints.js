import { addDaysToDate } from '../../../src/utils/dates';
import {
  buildLrpArchive,
  buildLrpListing,
  buildLrpRateText,
  FED_STEERS,
  FEEDER_STEERS,
  getCropYear,
} from '../../../test/fixtures/lrpFiles';
import { getSampleNoise } from '../sampleNoise';
import { getSamplePrice, listTradingDates } from './samplePrices';

const ENDORSEMENT_WEEK_COUNTS = [13, 17, 21, 26, 30, 34, 39, 43, 47, 52];
const LISTED_DAY_COUNT = 80;

export function listSampleLrpRows(quoteDate) {
  const [fedPrice, feederPrice] = [
    getSamplePrice('fed', 238, quoteDate),
    getSamplePrice('feeder', 356, quoteDate),
  ];
  return ENDORSEMENT_WEEK_COUNTS.flatMap((weekCount) => {
    const endDate = addDaysToDate(quoteDate, weekCount * 7);
    const seasonalOffset =
      2.5 * Math.sin(weekCount / 7 - 1.5) + 0.25 * getSampleNoise('lrp', quoteDate, weekCount);
    return [
      { ...FEEDER_STEERS, endDate, value: feederPrice - weekCount * 0.3 + seasonalOffset / 2 },
      { ...FED_STEERS, endDate, value: fedPrice - weekCount * 0.12 + seasonalOffset },
    ];
  });
}

/** The listing gives real sizes, but an archive holds two states, so that it is quick to generate. */
export const LRP_ENDPOINTS = [
  {
    source: 'lrp',
    pattern: /\/adm_livestock\/(\d{4})\/$/,
    respond({ match, now }) {
      const cropYear = Number(match[1]);
      const dates = listTradingDates(now, LISTED_DAY_COUNT).filter((date) => getCropYear(date) === cropYear);
      return buildLrpListing(
        cropYear,
        dates.reverse().map((date) => ({ date })),
      );
    },
  },
  {
    source: 'lrp',
    pattern: /_ADMLivestockLrp_Daily_(\d{4})(\d{2})(\d{2})\.zip$/,
    respond({ match }) {
      const quoteDate = match.slice(1).join('-');
      return buildLrpArchive(buildLrpRateText({ quoteDate, rows: listSampleLrpRows(quoteDate) }));
    },
  },
];
