import { object, string } from 'yup';
import { validateResponse } from './validateResponse';

const MONTANA_FIPS = '30';
// The app requests these URLs, so a response may not direct it to another host.
const API_URL_SCHEMA = string()
  .matches(/^https:\/\/api\.weather\.gov\//)
  .nullable()
  .defined();

const POINT_SCHEMA = object({
  properties: object({
    forecast: API_URL_SCHEMA,
    forecastGridData: API_URL_SCHEMA,
    timeZone: string().nullable(),
    county: string().nullable(),
  }).required(),
});

/** Parses `/points/{lat},{lon}`. Any field can be null, and `county` is a FIPS code in Montana only. */
export function parsePoint(response) {
  const { properties } = validateResponse(POINT_SCHEMA, response);
  const { city, state } = properties.relativeLocation?.properties ?? {};
  const countyCode = /\/MTC(\d{3})$/.exec(properties.county)?.[1];
  return {
    gridUrl: properties.forecastGridData,
    forecastUrl: properties.forecast,
    timeZone: properties.timeZone ?? null,
    nearestTown: city && state ? `${city}, ${state}` : null,
    county: countyCode ? MONTANA_FIPS + countyCode : null,
  };
}
