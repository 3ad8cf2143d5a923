import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/durations';
import { convertTemperature } from '../../domain/weather/temperature';
import { isTimestamp, listHourTimestamps } from '../../domain/weather/timestamps';
import { roundTo } from '../../utils/numbers';
import { ParseError } from '../sourceErrors';
import { describeHour } from './describeHour';

// A grid covers about eight days. Later hours are dropped, which bounds the stored size.
const MAX_HOUR_COUNT = 240;
// Hours before `updateTime` are kept for a phone whose clock runs slow.
const PAST_HOUR_COUNT = 3;
const FRACTION_DIGITS = 5;
const VALID_TIME_PATTERN = /^([^/]+)\/P(?:(\d+)D)?(?:T(?:(\d+)H)?(?:(\d+)M)?)?$/;

const TEMPERATURE = { uom: 'degC', convert: (celsius) => convertTemperature(celsius, 'C', 'F') };
const SPEED = { uom: 'km_h-1', convert: (kmPerHour) => kmPerHour / 1.609344 };
const PERCENTAGE = { uom: 'percent', convert: (percent) => percent };
const ANGLE = { uom: 'degree_(angle)', convert: (degrees) => degrees };
// An amount is the total of its interval, so each hour gets an equal part.
const AMOUNT = { uom: 'mm', convert: (millimeters, hourCount) => millimeters / 25.4 / hourCount };

function parseInterval(entry) {
  const [, start, days = 0, hours = 0, minutes = 0] = VALID_TIME_PATTERN.exec(entry?.validTime) ?? [];
  const durationMs = days * DAY_MS + hours * HOUR_MS + minutes * MINUTE_MS;
  if (!isTimestamp(start) || durationMs === 0) throw new ParseError(`Invalid validTime ${entry?.validTime}`);
  return {
    firstHour: Math.floor(Date.parse(start) / HOUR_MS),
    hourCount: Math.ceil(durationMs / HOUR_MS),
    value: entry.value,
  };
}

/** Returns one value for each hour from `firstHour`, in hours since the epoch. An uncovered hour is null. */
function expandLayer(layer, firstHour, readValue) {
  const entries = layer?.values ?? [];
  if (!Array.isArray(entries)) throw new ParseError('Grid layer values is not an array');

  const values = new Array(MAX_HOUR_COUNT).fill(null);
  for (const interval of entries.map(parseInterval)) {
    const startIndex = interval.firstHour - firstHour;
    const endIndex = startIndex + interval.hourCount;
    if (interval.value === null || endIndex <= 0) continue;
    values.fill(readValue(interval), Math.max(0, startIndex), endIndex);
  }
  return values;
}

function expandNumericLayer(layer, firstHour, { uom, convert }) {
  return expandLayer(layer, firstHour, ({ value, hourCount }) => {
    if (layer.uom !== `wmoUnit:${uom}` || !Number.isFinite(value)) {
      throw new ParseError(`Expected a number in ${uom}, received ${value} in ${layer.uom}`);
    }
    return roundTo(convert(value, hourCount), FRACTION_DIGITS);
  });
}

function readConditions({ value }) {
  if (!Array.isArray(value)) throw new ParseError('Grid weather value is not an array');
  return value;
}

/**
 * Parses `forecastGridData` into consecutive hourly `periods` in US units, with each `start` in `timeZone`.
 * Every layer has its own interval boundaries, and a value that NWS omits stays null.
 */
export function parseGrid(response, timeZone) {
  const grid = response?.properties;
  if (!isTimestamp(grid?.updateTime)) throw new ParseError('Grid has no valid updateTime');
  const firstHour = Math.floor(Date.parse(grid.updateTime) / HOUR_MS) - PAST_HOUR_COUNT;
  const expand = (layer, quantity) => expandNumericLayer(layer, firstHour, quantity);

  const tempF = expand(grid.temperature, TEMPERATURE);
  const windMph = expand(grid.windSpeed, SPEED);
  const gustMph = expand(grid.windGust, SPEED);
  const windDirectionDeg = expand(grid.windDirection, ANGLE);
  const humidityPct = expand(grid.relativeHumidity, PERCENTAGE);
  const skyCoverPct = expand(grid.skyCover, PERCENTAGE);
  const precipPct = expand(grid.probabilityOfPrecipitation, PERCENTAGE);
  const precipIn = expand(grid.quantitativePrecipitation, AMOUNT);
  const snowIn = expand(grid.snowfallAmount, AMOUNT);
  const conditions = expandLayer(grid.weather, firstHour, readConditions);

  const hourCount =
    1 +
    tempF.findLastIndex((_value, index) => (tempF[index] ?? precipPct[index] ?? precipIn[index]) !== null);
  if (hourCount === 0) throw new ParseError('Grid has no values');

  const periods = listHourTimestamps(firstHour * HOUR_MS, hourCount, timeZone).map((start, index) => ({
    start,
    tempF: tempF[index],
    windMph: windMph[index],
    gustMph: gustMph[index],
    windDirectionDeg: windDirectionDeg[index],
    humidityPct: humidityPct[index],
    precipPct: precipPct[index],
    precipIn: precipIn[index],
    snowIn: snowIn[index],
    text: describeHour(conditions[index], skyCoverPct[index]),
  }));
  return { updatedAt: grid.updateTime, periods };
}
