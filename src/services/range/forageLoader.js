import { sort } from 'd3-array';
import { getCountyOutline } from '../../domain/range/counties';
import { buildForageCondition, getForageYear, PERIOD_DAYS } from '../../domain/range/forage';
import { isDateString } from '../../utils/dates';
import { ParseError } from '../sourceErrors';

const PRODUCTION_URL = 'https://us-central1-rap-data-365417.cloudfunctions.net/production16dayV3';
// The service computes the county's history on request, which takes 9 to 40 seconds.
const TIMEOUT_MS = 60_000;
const COLUMN_NAMES = ['date', 'year', 'doy', 'HER'];

function readPeriod([date, year, dayOfYear, poundsPerAcre]) {
  if (!isDateString(date) || !Number.isInteger(year) || !(dayOfYear > 0)) {
    throw new ParseError(`RAP row is invalid: date ${date}, year ${year}, doy ${dayOfYear}`);
  }
  return { date, year, periodIndex: Math.ceil(dayOfYear / PERIOD_DAYS) - 1, poundsPerAcre };
}

/** Returns the periods (see `domain/range/forage.js`) in ascending order, without those marked -99. */
function parseForagePeriods(response) {
  const table = response?.properties?.production16day;
  if (!Array.isArray(table) || !table.every(Array.isArray)) {
    throw new ParseError('RAP response has no production16day table');
  }
  const [header = [], ...rows] = table;
  const columnIndexes = COLUMN_NAMES.map((name) => header.indexOf(name));
  if (columnIndexes.includes(-1)) throw new ParseError(`RAP header lacks one of ${COLUMN_NAMES}: ${header}`);

  const periods = rows
    .map((row) => columnIndexes.map((index) => row[index]))
    .filter(([, , , poundsPerAcre]) => Number.isFinite(poundsPerAcre) && poundsPerAcre >= 0)
    .map(readPeriod);
  return sort(periods, (period) => period.date);
}

/** Returns the condition of the latest season up to `maxYear` in a Rangeland Analysis Platform response. */
export function parseForageCondition(response, maxYear) {
  const condition = buildForageCondition(parseForagePeriods(response), maxYear);
  if (!condition) throw new ParseError('RAP response has no complete year since 2000 to compare with');
  return condition;
}

export async function loadForage({ httpClient, fips, today }) {
  const feature = {
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates: [getCountyOutline(fips)] },
    properties: { mask: true, year: null },
  };
  const response = await httpClient.postJson(PRODUCTION_URL, feature, { timeoutMs: TIMEOUT_MS });
  return parseForageCondition(response, getForageYear(today));
}
