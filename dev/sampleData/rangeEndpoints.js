import { DROUGHT_ENDPOINT, FORAGE_ENDPOINT, PRECIPITATION_ENDPOINT } from './range/countyEndpoints';
import { SNOW_ENDPOINT } from './range/snowEndpoint';
import { STREAM_ENDPOINTS } from './range/streamEndpoints';

export const RANGE_ENDPOINTS = [
  DROUGHT_ENDPOINT,
  SNOW_ENDPOINT,
  PRECIPITATION_ENDPOINT,
  FORAGE_ENDPOINT,
  ...STREAM_ENDPOINTS,
];
