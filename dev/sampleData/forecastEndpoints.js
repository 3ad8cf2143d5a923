export const FORECAST_ENDPOINTS = [];
