export const FORECAST_PARSERS = {};
