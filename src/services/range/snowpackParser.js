import { ParseError } from '../sourceErrors';

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

function readInches(value) {
  return Number.isFinite(value) && value >= 0 ? value : null;
}

function readReading(entry) {
  if (!DATE_PATTERN.test(entry?.date)) throw new ParseError(`AWDB date is invalid: ${entry?.date}`);
  return { date: entry.date, valueIn: readInches(entry.value), normalIn: readInches(entry.median) };
}

function readStation(station) {
  if (typeof station?.stationTriplet !== 'string') throw new ParseError('AWDB station has no stationTriplet');
  const series = station.data?.find((item) => item.stationElement?.elementCode === 'WTEQ');
  if (series && series.stationElement.storedUnitCode !== 'in') {
    throw new ParseError(`AWDB storedUnitCode is not "in": ${series.stationElement.storedUnitCode}`);
  }
  return { triplet: station.stationTriplet, readings: (series?.values ?? []).map(readReading) };
}

/** Returns `[{ triplet, readings: [{ date, valueIn, normalIn }] }]` for an NRCS AWDB data response. */
export function parseSnowStations(response) {
  if (!Array.isArray(response)) throw new ParseError('AWDB response is not an array');
  return response.map(readStation);
}
