import { least } from 'd3-array';
import { findCountyAt } from '../../src/domain/range/counties';
import { HttpReply } from '../../test/fakes/fakeNetwork';
import { buildPointResponse } from '../../test/fixtures/nwsResponses';
import { buildSampleAlerts, buildSampleForecast, buildSampleGrid } from './sampleWeather';

const CELLS_PER_DEGREE = 40;
const TOWNS = [
  { city: 'Billings', lat: 45.78, lon: -108.5 },
  { city: 'Clyde Park', lat: 45.88, lon: -110.6 },
  { city: 'Dillon', lat: 45.22, lon: -112.64 },
  { city: 'Glasgow', lat: 48.2, lon: -106.64 },
  { city: 'Great Falls', lat: 47.5, lon: -111.3 },
  { city: 'Miles City', lat: 46.41, lon: -105.84 },
  { city: 'Missoula', lat: 46.87, lon: -113.99 },
];

function respondWithPoint({ match }) {
  const [lat, lon] = match.slice(1).map(Number);
  const isInContiguousStates = lat >= 24 && lat <= 49 && lon >= -125 && lon <= -66;
  if (!isInContiguousStates)
    return new HttpReply(404, { title: 'Data Unavailable For Requested Point', status: 404 });
  return buildPointResponse({
    cell: `BYZ/${Math.round((lon + 125) * CELLS_PER_DEGREE)},${Math.round((lat - 24) * CELLS_PER_DEGREE)}`,
    city: least(TOWNS, (town) => Math.hypot(town.lat - lat, town.lon - lon)).city,
    countyCode: findCountyAt({ lat, lon })?.fips.slice(2) ?? null,
  });
}

export const WEATHER_ENDPOINTS = [
  {
    source: 'weather',
    pattern: /^https:\/\/api\.weather\.gov\/points\/(-?[\d.]+),(-?[\d.]+)$/,
    respond: respondWithPoint,
  },
  {
    source: 'weather',
    pattern: /^https:\/\/api\.weather\.gov\/gridpoints\/(\w+\/\d+,\d+)$/,
    respond: ({ match, now }) => buildSampleGrid(match[1], now),
  },
  {
    source: 'weatherText',
    pattern: /^https:\/\/api\.weather\.gov\/gridpoints\/(\w+\/\d+,\d+)\/forecast$/,
    respond: ({ match, now }) => buildSampleForecast(match[1], now),
  },
  {
    source: 'weatherAlerts',
    pattern: /^https:\/\/api\.weather\.gov\/alerts\/active\?point=/,
    respond: ({ now }) => buildSampleAlerts(now),
  },
];
