import { AUCTION_ENDPOINTS } from './auctionEndpoints';
import { FORECAST_ENDPOINTS } from './forecastEndpoints';
import { RANGE_ENDPOINTS } from './rangeEndpoints';
import { SIGNAL_ENDPOINTS } from './signalEndpoints';
import { WEATHER_ENDPOINTS } from './weatherEndpoints';

export const SAMPLE_ENDPOINTS = [
  ...AUCTION_ENDPOINTS,
  ...SIGNAL_ENDPOINTS,
  ...FORECAST_ENDPOINTS,
  ...WEATHER_ENDPOINTS,
  ...RANGE_ENDPOINTS,
];
