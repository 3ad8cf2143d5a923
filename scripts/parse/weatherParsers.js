export const WEATHER_PARSERS = {};
