import { sort } from 'd3-array';
import { buildDroughtCondition } from '../../domain/range/drought';
import { addDaysToDate, isDateString } from '../../utils/dates';
import { formatDateAs } from '../../utils/formatDates';
import { ParseError } from '../sourceErrors';

const STATISTICS_URL =
  'https://usdmdataservices.unl.edu/api/CountyStatistics/GetDroughtSeverityStatisticsByAreaPercent';
const AREA_FIELDS = ['d0', 'd1', 'd2', 'd3', 'd4'];
const HISTORY_DAYS = 365;

function readWeek(row) {
  const date = String(row?.mapDate).slice(0, 10);
  if (!isDateString(date)) throw new ParseError(`Drought Monitor mapDate is invalid: ${row?.mapDate}`);
  const areaPcts = AREA_FIELDS.map((field) => Number.parseFloat(row[field]));
  if (!areaPcts.every((areaPct) => areaPct >= 0)) {
    throw new ParseError(`Drought Monitor areas of ${date} are invalid: ${areaPcts}`);
  }
  return { date, areaPcts };
}

/** Returns the weeks (see `domain/range/drought.js`) in ascending order. */
export function parseDroughtWeeks(response) {
  if (!Array.isArray(response)) throw new ParseError('Drought Monitor response is not an array');
  return sort(response.map(readWeek), (week) => week.date);
}

export async function loadDrought({ httpClient, fips, today, previousData }) {
  const [startDate, endDate] = [addDaysToDate(today, -HISTORY_DAYS), today].map((date) =>
    formatDateAs(date, 'M/d/yyyy'),
  );
  const url = `${STATISTICS_URL}?aoi=${fips}&startdate=${startDate}&enddate=${endDate}&statisticsType=1`;
  const weeks = parseDroughtWeeks(await httpClient.getJson(url, { headers: { Accept: 'application/json' } }));
  // An empty response means no data, so it does not replace a stored map.
  return weeks.length === 0 && previousData ? previousData : buildDroughtCondition(weeks);
}
