export const WEATHER_ENDPOINTS = [];
