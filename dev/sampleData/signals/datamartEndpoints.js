import { range } from 'd3-array';
import { previousSunday } from 'date-fns/previousSunday';
import { addDaysToDate, toDateString, toTime } from '../../../src/utils/dates';
import {
  buildCutoutRow,
  buildDatamartResponse,
  buildFedCashRows,
} from '../../../test/fixtures/datamartReports';
import { getSampleNoise } from '../sampleNoise';
import { getSamplePrice, listTradingDates } from './samplePrices';

function buildSampleWeekRows(weekEnding) {
  const liveAvg = getSamplePrice('fed', 236, weekEnding);
  return buildFedCashRows({
    weekEnding,
    liveAvg,
    dressedAvg: liveAvg * 1.57 + getSampleNoise('dressed', weekEnding),
    liveHead: 21_000 + Math.round(6000 * getSampleNoise('head', weekEnding)),
  });
}

function buildSampleDayRow(date) {
  const choice = getSamplePrice('choice', 372, date);
  const spread = 18 + (getSamplePrice('spread', 150, date) - 150);
  return buildCutoutRow({ date, choice, select: choice - spread });
}

export const DATAMART_ENDPOINTS = [
  {
    source: 'fedCash',
    pattern: /\/reports\/2477\/Detail\?lastReports=(\d+)$/,
    respond({ match, now }) {
      const lastWeekEnding = toDateString(previousSunday(toTime(listTradingDates(now, 1)[0])));
      const weekEndings = range(Number(match[1])).map((index) => addDaysToDate(lastWeekEnding, -7 * index));
      return buildDatamartResponse(weekEndings.flatMap(buildSampleWeekRows));
    },
  },
  {
    source: 'cutout',
    pattern: /\/reports\/2453\/Current%20Cutout%20Values\?lastReports=(\d+)$/,
    respond: ({ match, now }) =>
      buildDatamartResponse(listTradingDates(now, Number(match[1])).map(buildSampleDayRow)),
  },
];
