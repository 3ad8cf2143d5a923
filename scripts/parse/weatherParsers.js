import { buildPrecipitationOutlook, listUpcomingHours } from '../../src/domain/weather/hourlyForecast';
import { parseJson } from '../../src/services/sourceErrors';
import { parseAlerts } from '../../src/services/weather/parseAlerts';
import { parseGrid } from '../../src/services/weather/parseGrid';
import { parseNamedPeriods } from '../../src/services/weather/parseNamedPeriods';
import { parsePoint } from '../../src/services/weather/parsePoint';

// A grid response does not name its time zone; the app takes it from the point.
const TIME_ZONE = 'America/Denver';

/** Returns the conditions and the five days at the hour of the grid's `updateTime`. */
function summarizeGrid(response) {
  const snapshot = parseGrid(response, TIME_ZONE);
  const hours = listUpcomingHours(snapshot, Date.parse(snapshot.updatedAt));
  if (hours.length === 0) throw new Error(`Grid has no values at updateTime ${snapshot.updatedAt}`);
  return { ...hours[0], days: buildPrecipitationOutlook(hours) };
}

export const WEATHER_PARSERS = {
  'weather-grid': (bytes) => summarizeGrid(parseJson(bytes.toString())),
  'weather-point': (bytes) => parsePoint(parseJson(bytes.toString())),
  'weather-periods': (bytes) => parseNamedPeriods(parseJson(bytes.toString())),
  'weather-alerts': (bytes) => parseAlerts(parseJson(bytes.toString())),
};
