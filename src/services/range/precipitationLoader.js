import { buildPrecipitationCondition } from '../../domain/range/precipitation';
import { addMonthsToMonth, toMonthString } from '../../utils/dates';
import { ParseError } from '../sourceErrors';

const SERIES_URL = 'https://www.ncei.noaa.gov/access/monitoring/climate-at-a-glance/county/time-series';

function readMonth(key) {
  const match = /^(\d{4})(0[1-9]|1[0-2])$/.exec(key);
  if (!match) throw new ParseError(`NCEI month is invalid: ${key}`);
  return `${match[1]}-${match[2]}`;
}

/** Returns a Map from month to inches. NCEI marks a missing month with a negative value, which is left out. */
export function parsePrecipitation(response) {
  if (!response?.data || response.description?.units !== 'Inches') {
    throw new ParseError('NCEI response has no data in inches');
  }
  return new Map(
    Object.entries(response.data)
      .map(([key, entry]) => [readMonth(key), Number.parseFloat(entry?.value)])
      .filter(([, inches]) => inches >= 0),
  );
}

export async function loadPrecipitation({ httpClient, fips, today }) {
  const endYear = addMonthsToMonth(toMonthString(today), -1).slice(0, 4);
  const response = await httpClient.getJson(`${SERIES_URL}/MT-${fips.slice(2)}/pcp/1/0/1990-${endYear}.json`);
  const condition = buildPrecipitationCondition(parsePrecipitation(response));
  if (!condition) throw new ParseError('NCEI response is not a monthly series that covers 1991-2020');
  return condition;
}
