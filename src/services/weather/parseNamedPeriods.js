import { array, boolean, number, object, string } from 'yup';
import { convertTemperature } from '../../domain/weather/temperature';
import { TIMESTAMP_SCHEMA, validateResponse } from './validateResponse';

const PERIOD_SCHEMA = object({
  name: string().required(),
  startTime: TIMESTAMP_SCHEMA.required(),
  endTime: TIMESTAMP_SCHEMA.required(),
  isDaytime: boolean().required(),
  temperature: number().nullable().defined(),
  temperatureUnit: string().oneOf(['F', 'C']).required(),
  shortForecast: string().nullable(),
  detailedForecast: string().nullable(),
});

const FORECAST_SCHEMA = object({
  properties: object({
    updateTime: TIMESTAMP_SCHEMA.required(),
    periods: array(PERIOD_SCHEMA).min(1).required(),
  }).required(),
});

function parsePeriod(period) {
  const { temperature, temperatureUnit } = period;
  return {
    name: period.name,
    start: period.startTime,
    end: period.endTime,
    isDaytime: period.isDaytime,
    tempF: temperature === null ? null : convertTemperature(temperature, temperatureUnit, 'F'),
    summary: period.shortForecast ?? '',
    text: period.detailedForecast ?? '',
    textUnits: temperatureUnit,
  };
}

/** Parses the day and night periods of `/forecast`. `tempF` is a day's high or a night's low. */
export function parseNamedPeriods(response) {
  const { properties } = validateResponse(FORECAST_SCHEMA, response);
  return { updatedAt: properties.updateTime, periods: properties.periods.map(parsePeriod) };
}
